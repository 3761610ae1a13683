import { confirmDiscard } from "@/lib/overlays";

import { OverlayHost } from "./OverlayHost";
import { SheetFrame, type SheetFrameProps } from "./SheetFrame";

interface SheetProps extends SheetFrameProps {
  visible?: boolean;
  /** Asks before closing, so that nothing typed is lost. */
  dirty?: boolean;
}

/** Slides up on a phone, and is a centred dialog on a wide screen. Escape and Android's back close it. */
export function Sheet({ visible = true, dirty, onClose, ...rest }: SheetProps) {
  if (!visible) return null;
  const close = async () => {
    if (!dirty || (await confirmDiscard())) onClose();
  };
  return <SheetFrame {...rest} onClose={close} overlay={<OverlayHost />} />;
}
