declare module 'fontkit' {
  interface Glyph {
    advanceWidth: number;
  }
  interface Font {
    glyphsForString(text: string): Glyph[];
  }
  export function openSync(file: string): Font;
}
