import { Screen } from "@/components/Screen";

export default function SignUpScreen() {
  return <Screen title="SignUp" />;
}
