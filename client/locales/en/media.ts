export default {
  choose: {
    image: "Choose a picture",
    video: "Choose a video",
    any: "Choose a picture or video",
  },
  replace: "Replace",
  upload: "Upload",
  uploading: "Uploading, {{percent}} %",
  waitsForConnection: "Uploads when you are back online",
  cannotPlay: "This device cannot play this video. Get the file to open it in another app.",
  needsConnection: "This video needs a connection.",
  getFile: "Get the file",
};
