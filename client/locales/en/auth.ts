export default {
 "tagline": "Exercise plans that get done.",
 "signIn": "Sign in",
 "signOut": "Sign out",
 "email": "Email",
 "password": "Password",
 "passwordHint": "At least 8 characters.",
 "forgot": "Forgot your password?",
 "newHere": "New here?",
 "createAccount": "Create account",
 "invited": "Your practice has invited you. Create an account or sign in, and your code will be filled in.",
 "signedInAs": "Signed in as {{email}}",
 "signOutQuestion": "Sign out now?",
 "unsent_one": "1 change has not been sent yet. It stays on this device and is sent when you next sign in here.",
 "unsent_other": "{{count}} changes have not been sent yet. They stay on this device and are sent when you next sign in here.",
 "signUp": {
  "role": "I am a",
  "patient": "Patient",
  "therapist": "Therapist",
  "patientHint": "Next, you enter the invite code from your practice.",
  "therapistHint": "Next, you set up your practice.",
  "name": "Your name",
  "accept": "I accept the privacy notice",
  "read": "Read the privacy notice"
 },
 "reset": {
  "title": "Reset password",
  "intro": "Enter your account's email address to get a reset code.",
  "send": "Send code",
  "haveCode": "I already have a code",
  "again": "Ask for a new code",
  "sent": "If {{email}} has an account, a code is on its way. Look in the spam folder too.",
  "noMail": "This server cannot send email. Ask your practice, or whoever runs the server, for a reset code.",
  "code": "Reset code",
  "newPassword": "New password",
  "confirm": "Set password and sign in"
 },
 "server": {
  "label": "Server address",
  "current": "Server: {{host}}",
  "hint": "Your practice gives you this address. It is on your invitation.",
  "connect": "Connect"
 },
 "setup": {
  "title": "Practice setup",
  "intro": "These details appear on your invoices. You can change them later in Settings.",
  "submit": "Save and continue"
 },
 "practice": {
  "name": "Practice name",
  "address": "Billing address",
  "invoices": "Invoices",
  "taxId": "Tax ID",
  "taxRate": "Default tax rate",
  "taxRateHint": "From 0 to 25 %. Prescribed treatment is often exempt; your tax adviser can tell you.",
  "exemption": "Tax exemption note",
  "exemptionHint": "Printed on invoices at 0 %.",
  "currency": "Currency",
  "euro": "Euro (EUR)",
  "prefix": "Invoice number prefix",
  "prefixHint": "The year and a four-digit sequence follow it.",
  "payment": "Payment details",
  "paymentHint": "Such as your IBAN.",
  "timeZone": "Time zone",
  "timeZoneHint": "Appointments are shown in this zone.",
  "logo": "Logo",
  "chooseLogo": "Choose logo",
  "replaceLogo": "Replace logo"
 },
 "join": {
  "title": "Join practice",
  "intro": "Enter the 6-character code that your physiotherapist gave you.",
  "code": "Invite code",
  "hint": "A code is valid for 14 days. Your practice can give you a new one.",
  "submit": "Join"
 },
 "noAccess": {
  "archivedTitle": "Your treatment has ended",
  "archived": "The practice has archived your record, so your plans and messages no longer show here. Contact the practice if you want to continue. You can export your data or delete your account in Settings.",
  "closedTitle": "The practice has closed",
  "closed": "You can export your data or delete your account in Settings.",
  "erasure": "The practice's records will be erased on {{date}}. Export yours before then.",
  "check": "Check again",
  "unchanged": "Nothing has changed."
 },
 "privacy": {
  "title": "Privacy notice",
  "who": {
   "title": "Who is responsible",
   "text": "Your physiotherapy practice is responsible for your data. It is kept on the server that the practice runs or has chosen, which the practice must locate in the EU. Ask the practice about anything in this notice."
  },
  "what": {
   "title": "What is stored, and why",
   "text": "Your name, email address and a hash of your password. For patients also contact details, date of birth and health data: the therapist's notes, plans, completed exercises, pain scores, videos, messages, appointments and invoices. They serve your treatment and its billing, and nothing else."
  },
  "access": {
   "title": "Who sees it",
   "text": "You and your therapist; whoever runs the server has technical access. There is no advertising or tracking. If the operator turns on crash reports, they carry your account's id and no health data. A copy stays on your device for offline use until you sign out; unsent changes stay until they are sent."
  },
  "duration": {
   "title": "How long",
   "text": "When you request deletion, your account is disabled at once and your data is erased after 14 days. It leaves the backups within another 14. Issued invoices are kept as the law requires, and the practice may have to keep a copy of your treatment record."
  },
  "rights": {
   "title": "Your rights",
   "text": "In Settings you can export your data and request its deletion. You can ask the practice to correct it or restrict its use, object to its use, and complain to a data protection authority."
  }
 }
};
