export interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** A line of text as the recogniser found it, in no particular order. */
export interface RecognisedLine {
  text: string;
  frame?: Frame;
}
