// ─── Texts: how a text is encoded, and how many parts it takes ───────────────

export const MAX_TEXT_PARTS = 10;

/** GSM 03.38. A character of its extension table takes the room of two. */
const GSM_BASIC = /^[\n\r -Z_a-z£¥èéùìòÇØøÅåΔΦΓΛΩΠΨΣΘΞÆæßÉ¤¡ÄÖÑÜ§¿äöñüà]*$/;
const GSM_EXTENSION = /[\^{}\\[~\]|€]/g;

/** Each part of a longer text gives up some room to the header that joins them. */
const ROOM = { gsm: { alone: 160, joined: 153 }, ucs2: { alone: 70, joined: 67 } };

export const MAX_TEXT_LENGTH = MAX_TEXT_PARTS * ROOM.gsm.joined;

export interface TextSize {
  encoding: keyof typeof ROOM;
  parts: number;
  /** Until it needs another part. */
  charactersLeft: number;
}

export function sizeOfText(body: string): TextSize {
  const widened = body.replace(GSM_EXTENSION, '..');
  const encoding = GSM_BASIC.test(widened) ? 'gsm' : 'ucs2';
  const { length } = encoding === 'gsm' ? widened : body;
  const { alone, joined } = ROOM[encoding];
  if (length <= alone) return { encoding, parts: 1, charactersLeft: alone - length };

  const parts = Math.ceil(length / joined);
  return { encoding, parts, charactersLeft: parts * joined - length };
}
