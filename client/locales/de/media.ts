import type en from "../en/media";

export default {
  choose: {
    image: "Bild auswählen",
    video: "Video auswählen",
    any: "Bild oder Video auswählen",
  },
  replace: "Ersetzen",
  upload: "Upload",
  uploading: "Wird hochgeladen, {{percent}} %",
  waitsForConnection: "Wird hochgeladen, sobald Sie wieder online sind",
  cannotPlay:
    "Dieses Gerät kann das Video nicht abspielen. Laden Sie die Datei, um sie in einer anderen App zu öffnen.",
  needsConnection: "Für dieses Video brauchen Sie eine Verbindung.",
  getFile: "Datei laden",
} satisfies typeof en;
