import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { CODE_ALPHABET, parseJoinCode } from './code';

const LINK = 'https://quorate.example/join/K7MP4XRD';

describe('parseJoinCode', () => {
  it.each([
    'k7mp4xrd',
    'K7MP 4XRD',
    ' k7mp-4xrd. ',
    'K7MP – 4XRD',
    'K7M P4X RD',
    'k 7 m p 4 x r d',
    '« K7MP4XRD »',
    'Ｋ７ＭＰ４ＸＲＤ',
    '\u200eK7MP\u200b4X\u00adRD\ufeff',
    'Code : k7mp 4xrd',
    'code k7mp4xrd',
    'Code d’accès\u202f: K7MP-4XRD, à bientôt',
    'Le code du projet est K7MP 4XRD.',
    'Here you are with k7mp 4xrd then',
    `${LINK}?utm_source=chat`,
    `<${LINK}/>`,
    'quorate://join/k7mp4xrd',
    `https://filter.example/?url=${encodeURIComponent(LINK)}&data=AB34CD56`,
    `Join Assembly on Quorate.\nCode: K7MP 4XRD\n${LINK}`,
    `Code: ASSEMBLY ${LINK}.`,
    'Join ASSEMBLY with the code K7MP4XRD',
    'Code: K7MP4XRD https://quorate.example/join/K7M…',
  ])('finds the code in %j', (text) => {
    expect(parseJoinCode(text)).toEqual({ code: 'K7MP4XRD' });
  });

  it.each([
    [' \u200b', 'empty'],
    ['K7MP 4X', 'incomplete'],
    ['https://quorate.example/join/K7M', 'incomplete'],
    ['K7MP4XRDD', 'tooLong'],
    ['K7MP4XR0', 'confusable'],
    ['Code: k7mp 4xri', 'confusable'],
    ['K7O', 'confusable'],
    ['K7MP4XRD or B3NQ5YSE', 'severalCodes'],
    [`${LINK} quorate://join/B3NQ5YSE`, 'severalCodes'],
    ['The code is attached', 'noCode'],
    ['See you at the assembly', 'noCode'],
    ['https://example.org/B3NQ5YSE', 'noCode'],
  ])('says of %j: %s', (text, problem) => {
    expect(parseJoinCode(text)).toEqual({ problem });
  });

  it.each([
    LINK,
    'https://ab34cd56.example/join/K7MP4XRD',
    'www.example.org/join/K7MP4XRD',
    'Dear Marc, the Assembly code is K7MP 4XRD',
    'let us meet, code k7mp4xrd',
  ])('yields nothing until the last key of %j', (text) => {
    const codes = [...text].map((_, at) => parseJoinCode(text.slice(0, at + 1)).code);
    expect(codes.pop()).toBe('K7MP4XRD');
    expect(codes.filter(Boolean)).toEqual([]);
  });

  it('reads back any code, those of letters alone included', () => {
    const codes = fc.string({
      unit: fc.constantFrom(...CODE_ALPHABET),
      minLength: 8,
      maxLength: 8,
    });
    fc.assert(
      fc.property(codes, (code) => {
        const spaced = `${code.slice(0, 4)} ${code.slice(4)}`;
        const lower = spaced.toLowerCase();
        for (const text of [
          code,
          lower,
          `Code : ${lower}`,
          `Our code is ${spaced}.`,
          `/join/${code}`,
        ])
          expect(parseJoinCode(text)).toEqual({ code });
      }),
      { seed: 1, numRuns: 2000 }
    );
  });
});
