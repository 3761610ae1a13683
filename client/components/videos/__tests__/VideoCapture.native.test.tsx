import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { Camera } from "expo-camera";
import { Linking } from "react-native";

import "@/lib/i18n";

import { VideoCapture } from "../VideoCapture";

const mockRecord = jest.fn();
jest.mock("expo-camera", () => {
  const { Component } = jest.requireActual("react");
  class CameraView extends Component {
    componentDidMount = () => this.props.onCameraReady();
    recordAsync = (options) => new Promise((resolve) => (mockRecord(options), (this.finish = resolve)));
    stopRecording = () => this.finish({ uri: "file:///cache/clip.mov" });
    render = () => null;
  }
  return {
    CameraView,
    Camera: { requestCameraPermissionsAsync: jest.fn(), requestMicrophonePermissionsAsync: jest.fn() },
  };
});

function openCamera({ camera, microphone }) {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: camera });
  Camera.requestMicrophonePermissionsAsync.mockResolvedValue({ granted: microphone });
  const onVideo = jest.fn();
  render(<VideoCapture onVideo={onVideo} />);
  fireEvent.press(screen.getByRole("button", { name: "Record a video" }));
  return onVideo;
}

test("records H.264 of at most a minute", async () => {
  const onVideo = openCamera({ camera: true, microphone: true });
  fireEvent.press(await screen.findByRole("button", { name: "Start recording", disabled: false }));
  fireEvent.press(screen.getByRole("button", { name: "Stop recording" }));
  await waitFor(() => expect(onVideo).toHaveBeenCalled());
  expect(onVideo.mock.lastCall[0]).toMatchObject({
    uri: "file:///cache/clip.mov",
    contentType: "video/quicktime",
  });
  expect(mockRecord).toHaveBeenCalledWith({ maxDuration: 60, codec: "avc1" });
});

test.each([
  { camera: false, microphone: true },
  { camera: true, microphone: false },
])("with %o it explains, links to Settings and offers the library", async (access) => {
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  openSettings.mockClear();
  openCamera(access);
  expect(await screen.findByText("Camera and microphone are not allowed")).toBeTruthy();
  expect(screen.getByRole("button", { name: "Choose a video" })).toBeTruthy();
  fireEvent.press(screen.getByRole("button", { name: "Open Settings" }));
  expect(openSettings).toHaveBeenCalledTimes(1);
});
