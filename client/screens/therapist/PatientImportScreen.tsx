import { Screen } from "@/components/Screen";

export default function PatientImportScreen() {
  return <Screen title="PatientImport" />;
}
