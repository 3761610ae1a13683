/** A version 4 UUID. Browsers withhold `crypto.randomUUID` over plain HTTP, where the demo may run. */
export function newId(): string {
  const digits = Array.from(crypto.getRandomValues(new Uint8Array(31)), (byte) => byte & 15);
  return "xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx".replace(/[xy]/g, (place) => {
    const digit = digits.pop() ?? 0;
    return (place === "y" ? 8 + (digit & 3) : digit).toString(16);
  });
}
