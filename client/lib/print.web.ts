const frameId = "print-frame";

export async function printHtml({ html, name }: { html: string; name: string }): Promise<string | null> {
  // The last frame stays until now, as some browsers still read it after print() has returned.
  document.getElementById(frameId)?.remove();

  const frame = document.createElement("iframe");
  frame.id = frameId;
  frame.title = name;
  frame.tabIndex = -1;
  frame.setAttribute("aria-hidden", "true");
  frame.setAttribute("sandbox", "allow-same-origin allow-modals");
  Object.assign(frame.style, { position: "fixed", width: "0", height: "0", border: "0" });
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.addEventListener("load", resolve, { once: true });
    document.body.append(frame);
  });

  // Browsers name the saved PDF after the outer page.
  const pageTitle = document.title;
  document.title = name;
  frame.contentWindow?.print();
  document.title = pageTitle;
  return null;
}
