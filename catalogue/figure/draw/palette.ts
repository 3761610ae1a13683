export const colours = {
  ground: "#f4f8f8",
  ink: "#1f2a4d",
  shirt: "#2a9d96",
  sleeve: "#238a85",
  leggings: "#3b4e7e",
  amber: "#e58410",
  lips: "#b5524f",
  mouth: "#5a2328",
  tongue: "#e27d86",
  white: "#ffffff",
  linen: "#c9d6da",
  mat: "#cfe0e2",
  wall: "#ecf3f6",
  wood: "#c8b79f",
  band: "#cf3f7f",
  iron: "#566070",
  ball: "#8f7fd0",
  gymBall: "#a9c8e8",
  foam: "#7fb0d8",
  towel: "#f0d98c",
};

export function darken(colour: string, share: number): string {
  const channels = [1, 3, 5].map((at) => Math.round(parseInt(colour.slice(at, at + 2), 16) * (1 - share)));
  return `#${channels.map((channel) => channel.toString(16).padStart(2, "0")).join("")}`;
}

export interface Look {
  skin: string;
  hair: string;
  hasBun: boolean;
}

const looks: Look[] = [
  { skin: "#f0c0a0", hair: "#43302b", hasBun: true },
  { skin: "#c98f66", hair: "#26201f", hasBun: false },
  { skin: "#f3cbb0", hair: "#a9adb3", hasBun: false },
  { skin: "#a8714d", hair: "#211a19", hasBun: true },
  { skin: "#e8b48c", hair: "#6e4527", hasBun: false },
  { skin: "#dca67c", hair: "#8e9097", hasBun: true },
];

/** Each exercise always gets the same person. */
export const lookFor = (id: string) =>
  looks[[...id].reduce((sum, letter) => sum + letter.charCodeAt(0), 0) % looks.length]!;
