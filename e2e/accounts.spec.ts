import { randomUUID } from "node:crypto";

import { expect, test } from "./support/fixtures";

const password = "a sample password";
const newEmail = () => `${randomUUID()}@example.org`;

const field = (page, name) => page.getByRole("textbox", { name, exact: true });
const press = (page, name) => page.getByRole("button", { name, exact: true }).click();

async function fillSignUp(page, role, email = newEmail()) {
  await press(page, "Create account");
  await page.getByRole("radio", { name: role }).click();
  await field(page, "Your name").fill("Sample Person");
  await field(page, "Email").fill(email);
  await field(page, "Password").fill(password);
  await page.getByRole("checkbox", { name: "I accept the privacy notice" }).click();
  await press(page, "Create account");
}

async function signIn(page, email, typedPassword = password) {
  await field(page, "Email").fill(email);
  await field(page, "Password").fill(typedPassword);
  await press(page, "Sign in");
}

async function existingPractice(request) {
  const email = newEmail();
  const account = {
    email,
    password,
    role: "therapist",
    displayName: "Sample Therapist",
    acceptPrivacy: true,
  };
  const { accessToken } = await (await request.post("/auth/signup", { data: account })).json();
  const headers = { Authorization: `Bearer ${accessToken}` };
  const practice = {
    name: "Sample practice",
    address: "Sample Street 1",
    taxId: "",
    defaultTaxRate: 0,
    invoicePrefix: "",
    timeZone: "Europe/Berlin",
  };
  await expect(await request.put("/practice", { headers, data: practice })).toBeOK();
  const data = { name: "Sample Patient", birthDate: "1958-03-24", diagnosisNote: "" };
  const patient = await (await request.post("/patients", { headers, data })).json();
  return { email, headers, patient };
}

test("check 1: a new therapist signs up, sets up the practice and sees “Add your first patient”", async ({
  page,
}) => {
  await page.goto("/app/");
  await fillSignUp(page, "Therapist");
  await field(page, "Practice name").fill("Sample practice");
  await field(page, "Billing address").fill("Sample Street 1\n12345 Sample Town");

  for (const rate of ["", "26", "7,125"]) {
    await field(page, "Default tax rate").fill(rate);
    await press(page, "Save and continue");
    await expect(field(page, "Default tax rate")).toHaveAccessibleDescription(/^Enter a rate from 0 to 25/);
  }

  await field(page, "Default tax rate").fill("5,5");
  const chooser = page.waitForEvent("filechooser");
  await press(page, "Choose logo");
  await (await chooser).setFiles("assets/splash.png");
  await expect(page.getByRole("button", { name: "Replace logo" })).toBeVisible();
  const saved = page.waitForRequest((sent) => sent.method() === "PUT" && sent.url().endsWith("/practice"));
  await press(page, "Save and continue");

  expect((await saved).postDataJSON()).toMatchObject({ name: "Sample practice", defaultTaxRate: 5.5 });
  await expect(page.getByRole("button", { name: "Add your first patient" })).toBeVisible();
});

test("check 3: a patient enters a valid code and sees “No exercises assigned yet”", async ({
  page,
  request,
}) => {
  const { patient } = await existingPractice(request);
  await page.goto("/app/");
  await fillSignUp(page, "Patient");

  await field(page, "Invite code").fill("000000");
  await press(page, "Join");
  await expect(field(page, "Invite code")).toHaveAccessibleDescription("Code not valid");

  await field(page, "Invite code").fill(patient.inviteCode.toLowerCase());
  await press(page, "Join");
  await expect(page.getByText("No exercises assigned yet")).toBeVisible();
});

test("an invite link outlasts a reload and signing up, and an archived patient is told", async ({
  page,
  request,
}) => {
  const { patient, headers } = await existingPractice(request);
  await page.goto(`/app/join/${patient.inviteCode}`);
  await expect(page).toHaveURL(/sign-in$/);
  await page.reload();
  await fillSignUp(page, "Patient");
  await expect(field(page, "Invite code")).toHaveValue(patient.inviteCode);
  await press(page, "Join");
  await expect(page.getByRole("tab", { name: "Today" })).toBeVisible();

  await request.post(`/patients/${patient.id}/archive`, { headers });
  await page.reload();
  await expect(page.getByRole("heading", { name: "Your treatment has ended" })).toBeVisible();
  await press(page, "Sign out");
  await expect(page.getByRole("button", { name: "Sign in" })).toBeVisible();
});

test("bad sign-up input is named beside its field, and what was typed stays", async ({ page, request }) => {
  const { email } = await existingPractice(request);
  await page.goto("/app/sign-up");
  await field(page, "Email").fill("not an address");
  await field(page, "Password").fill("short");
  await press(page, "Create account");
  await expect(field(page, "Your name")).toHaveAccessibleDescription("Please fill this in.");
  await expect(field(page, "Email")).toHaveAccessibleDescription(/^Enter an email address/);
  await expect(field(page, "Password")).toHaveAccessibleDescription("Use at least 8 characters.");
  await expect(page.getByText("Please choose one.")).toBeVisible();
  await expect(page.getByText("Please accept this to continue.")).toBeVisible();

  await press(page, "Back");
  await fillSignUp(page, "Patient", email.toUpperCase());
  await expect(field(page, "Email")).toHaveAccessibleDescription(/already exists/);
  await expect(field(page, "Your name")).toHaveValue("Sample Person");
});

test("signing in refuses a wrong password, then leads to the address that was opened", async ({
  page,
  request,
}) => {
  const { email } = await existingPractice(request);
  await page.goto("/app/library");
  await signIn(page, email, "another password");
  await expect(page.getByText("Email or password is wrong.")).toBeVisible();

  await signIn(page, email);
  await expect(page.getByRole("tab", { name: "Library" })).toHaveAttribute("aria-selected", "true");
  await page.getByRole("tab", { name: "Calendar" }).click();
  await expect(page).toHaveURL(/\/app\/calendar/);
  await page.goBack();
  await expect(page.getByRole("tab", { name: "Library" })).toHaveAttribute("aria-selected", "true");
});

test("a password reset refuses a wrong code and takes the mailed one", async ({ page, request, server }) => {
  const { email } = await existingPractice(request);
  await page.goto("/app/");
  await press(page, "Forgot your password?");
  await expect(page.getByRole("heading", { name: "Reset password" })).toBeVisible();
  await field(page, "Email").fill(email);
  await press(page, "Send code");
  await field(page, "Reset code").fill("wrong");
  await field(page, "New password").fill("a new sample password");
  await press(page, "Set password and sign in");
  await expect(field(page, "Reset code")).toHaveAccessibleDescription("The code is wrong or has expired.");

  await field(page, "Reset code").fill(/^\w{4}-\w{4}$/m.exec(server.mailer.sent[0].text)[0]);
  await press(page, "Set password and sign in");
  await expect(page.getByRole("tab", { name: "Dashboard" })).toBeVisible();
});
