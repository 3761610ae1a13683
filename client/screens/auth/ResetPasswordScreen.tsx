import { Screen } from "@/components/Screen";

export default function ResetPasswordScreen() {
  return <Screen title="ResetPassword" />;
}
