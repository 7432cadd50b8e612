// Globals that Hermes has and React Native's own types leave out.
declare class TextEncoder {
  encode(text: string): Uint8Array;
}
declare function atob(base64: string): string;
declare function btoa(binary: string): string;
