// Expo compiles only this file; this lets it import other TypeScript.
import "tsx/cjs";
import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";
import { sentryIsOutsideEu } from "./shared/sentryRegion";

const permissionTexts = {
  en: {
    NSCameraUsageDescription: "The camera records exercise videos and photos that you choose to send.",
    NSMicrophoneUsageDescription: "The microphone records the sound of your videos.",
    NSPhotoLibraryUsageDescription: "You pick the photos and videos that you want to send.",
  },
  de: {
    NSCameraUsageDescription: "Die Kamera nimmt Übungsvideos und Fotos auf, die Sie senden möchten.",
    NSMicrophoneUsageDescription: "Das Mikrofon nimmt den Ton Ihrer Videos auf.",
    NSPhotoLibraryUsageDescription: "Sie wählen die Fotos und Videos aus, die Sie senden möchten.",
  },
};

const cameraPermission = permissionTexts.en.NSCameraUsageDescription;
const microphonePermission = permissionTexts.en.NSMicrophoneUsageDescription;
const photosPermission = permissionTexts.en.NSPhotoLibraryUsageDescription;
const applicationId = process.env.APP_ID ?? "app.physiopractice";
const serverUrl = process.env.SERVER_URL;
const sentryDsn = process.env.APP_SENTRY_DSN;

if (sentryDsn && sentryIsOutsideEu(sentryDsn)) {
  throw new Error("APP_SENTRY_DSN must be in Sentry's EU region (de.sentry.io) or self-hosted.");
}

const config: ExpoConfig = {
  name: "Physio Practice",
  slug: "physio-practice",
  scheme: "physiopractice",
  version,
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  locales: { en: { ios: permissionTexts.en }, de: { ios: permissionTexts.de } },
  ios: {
    bundleIdentifier: applicationId,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: applicationId,
    // Health data stays out of the phone's cloud backup.
    allowBackup: false,
    blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
    adaptiveIcon: {
      foregroundImage: "./assets/icon-foreground.png",
      monochromeImage: "./assets/icon-foreground.png",
      backgroundColor: "#D97706",
    },
  },
  extra: { serverUrl, sentryDsn },
  web: { output: "single" },
  experiments: { baseUrl: "/app" },
  plugins: [
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    ["expo-camera", { cameraPermission, microphonePermission, barcodeScannerEnabled: false }],
    ["expo-image-picker", { cameraPermission, microphonePermission, photosPermission }],
    ["expo-audio", { microphonePermission, enableBackgroundPlayback: false }],
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
    ["expo-localization", { supportedLocales: Object.keys(permissionTexts) }],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: "#D97706" }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 120,
        backgroundColor: "#F5F5F7",
        dark: { backgroundColor: "#121212" },
      },
    ],
    "@react-native-community/datetimepicker",
  ],
};

export default config;
