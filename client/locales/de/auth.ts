import type en from "../en/auth";

export default {
  tagline: "Ihre Übungen, Termine und Praxis an einem Ort.",
  signIn: "Anmelden",
  signOut: "Abmelden",
  email: "E-Mail",
  password: "Passwort",
  passwordHint: "Mindestens 8 Zeichen.",
  forgot: "Passwort vergessen?",
  newHere: "Neu hier?",
  createAccount: "Konto erstellen",
  invited:
    "Ihre Praxis hat Sie eingeladen. Erstellen Sie ein Konto oder melden Sie sich an. Ihr Code wird dann eingetragen.",
  signedInAs: "Angemeldet als {{email}}",
  signOutQuestion: "Jetzt abmelden?",
  unsent_one:
    "1 Änderung wurde noch nicht gesendet. Sie bleibt auf diesem Gerät und wird gesendet, wenn Sie sich hier wieder anmelden.",
  unsent_other:
    "{{count}} Änderungen wurden noch nicht gesendet. Sie bleiben auf diesem Gerät und werden gesendet, wenn Sie sich hier wieder anmelden.",
  signUp: {
    role: "Ich bin",
    patient: "Patient/in",
    therapist: "Therapeut/in",
    patientHint: "Danach geben Sie den Einladungscode Ihrer Praxis ein.",
    therapistHint: "Danach richten Sie Ihre Praxis ein.",
    name: "Ihr Name",
    accept: "Ich akzeptiere die Datenschutzhinweise",
    read: "Datenschutzhinweise lesen",
  },
  reset: {
    title: "Passwort zurücksetzen",
    intro: "Geben Sie die E-Mail-Adresse Ihres Kontos ein, um einen Code zu erhalten.",
    send: "Code senden",
    haveCode: "Ich habe schon einen Code",
    again: "Neuen Code anfordern",
    sent: "Falls es für {{email}} ein Konto gibt, ist ein Code unterwegs. Sehen Sie auch im Spam-Ordner nach.",
    noMail:
      "Dieser Server kann keine E-Mails senden. Bitten Sie Ihre Praxis oder den Betreiber des Servers um einen Code.",
    code: "Code",
    newPassword: "Neues Passwort",
    confirm: "Passwort setzen und anmelden",
  },
  server: {
    label: "Serveradresse",
    current: "Server: {{host}}",
    hint: "Diese Adresse erhalten Sie von Ihrer Praxis.",
    connect: "Verbinden",
  },
  setup: {
    title: "Praxis einrichten",
    intro: "Diese Angaben stehen auf Ihren Rechnungen. Sie können sie später in den Einstellungen ändern.",
    submit: "Speichern und weiter",
  },
  practice: {
    name: "Name der Praxis",
    address: "Rechnungsanschrift",
    invoices: "Rechnungen",
    taxId: "Steuernummer",
    taxRate: "Standard-Steuersatz",
    taxRateHint:
      "Von 0 bis 25\u00a0%. Verordnete Behandlungen sind oft steuerfrei; fragen Sie Ihre Steuerberatung.",
    exemption: "Hinweis zur Steuerbefreiung",
    exemptionHint: "Steht auf Rechnungen mit 0\u00a0%.",
    currency: "Währung",
    euro: "Euro (EUR)",
    prefix: "Präfix der Rechnungsnummer",
    prefixHint: "Danach folgen das Jahr und eine vierstellige laufende Nummer.",
    payment: "Zahlungsangaben",
    paymentHint: "Etwa Ihre IBAN.",
    timeZone: "Zeitzone",
    timeZoneHint: "Termine werden in dieser Zeitzone angezeigt.",
    logo: "Logo",
    chooseLogo: "Logo wählen",
    replaceLogo: "Logo ersetzen",
  },
  join: {
    title: "Praxis beitreten",
    intro: "Geben Sie den 6-stelligen Code ein, den Sie von Ihrer Praxis erhalten haben.",
    code: "Einladungscode",
    hint: "Ein Code gilt 14 Tage. Ihre Praxis kann Ihnen einen neuen geben.",
    submit: "Beitreten",
  },
  noAccess: {
    archivedTitle: "Ihre Behandlung ist beendet",
    archived:
      "Die Praxis hat Ihre Akte archiviert. Pläne und Nachrichten sind hier daher nicht mehr zu sehen. Wenden Sie sich an die Praxis, wenn Sie weitermachen möchten. In den Einstellungen können Sie Ihre Daten exportieren oder Ihr Konto löschen.",
    closedTitle: "Die Praxis wurde geschlossen",
    closed: "In den Einstellungen können Sie Ihre Daten exportieren oder Ihr Konto löschen.",
    erasure: "Die Daten der Praxis werden am {{date}} gelöscht. Exportieren Sie Ihre vorher.",
    check: "Erneut prüfen",
    unchanged: "Es hat sich nichts geändert.",
  },
  privacy: {
    title: "Datenschutzhinweise",
    who: {
      title: "Wer verantwortlich ist",
      text: "Ihre Physiotherapiepraxis ist für Ihre Daten verantwortlich. Sie liegen auf dem Server, den die Praxis betreibt oder gewählt hat und der in der EU stehen muss. Fragen zu diesen Hinweisen beantwortet die Praxis.",
    },
    what: {
      title: "Was gespeichert wird und wozu",
      text: "Ihr Name, Ihre E-Mail-Adresse und ein Hash Ihres Passworts. Bei Patienten außerdem Kontaktdaten, Geburtsdatum und Gesundheitsdaten: Notizen der Praxis, Pläne, erledigte Übungen, Schmerzwerte, Videos, Nachrichten, Termine und Rechnungen. Sie dienen Ihrer Behandlung und deren Abrechnung, sonst nichts.",
    },
    access: {
      title: "Wer sie sieht",
      text: "Sie und Ihre Praxis; der Betreiber des Servers hat technischen Zugriff. Es gibt weder Werbung noch Tracking. Schaltet der Betreiber Absturzberichte ein, enthalten sie die Kennung Ihres Kontos und keine Gesundheitsdaten. Für die Nutzung ohne Internet bleibt bis zur Abmeldung eine Kopie auf Ihrem Gerät; nicht gesendete Änderungen bleiben bis zum Senden.",
    },
    duration: {
      title: "Wie lange",
      text: "Wenn Sie die Löschung beantragen, wird Ihr Konto sofort gesperrt, und Ihre Daten werden nach 14 Tagen gelöscht. Nach weiteren 14 Tagen sind sie auch aus den Sicherungen verschwunden. Ausgestellte Rechnungen werden wie gesetzlich vorgeschrieben aufbewahrt, und die Praxis muss unter Umständen eine Kopie Ihrer Behandlungsakte behalten.",
    },
    rights: {
      title: "Ihre Rechte",
      text: "In den Einstellungen können Sie Ihre Daten exportieren und ihre Löschung beantragen. Sie können von der Praxis Berichtigung oder Einschränkung verlangen, der Verarbeitung widersprechen und sich bei einer Datenschutzbehörde beschweren.",
    },
  },
} satisfies typeof en;
