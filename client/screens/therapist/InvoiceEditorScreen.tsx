import { Screen } from "@/components/Screen";

export default function InvoiceEditorScreen() {
  return <Screen title="InvoiceEditor" />;
}
