import { Screen } from "@/components/Screen";

export default function MyInvoicesScreen() {
  return <Screen title="MyInvoices" />;
}
