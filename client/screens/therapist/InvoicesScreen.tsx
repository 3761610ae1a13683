import { Screen } from "@/components/Screen";

export default function InvoicesScreen() {
  return <Screen title="Invoices" />;
}
