const HAN_DIGITS = "零一二三四五六七八九";
const HAN_UNITS = new Map([
    ["十", 10],
    ["百", 100],
    ["千", 1e3],
    ["万", 1e4],
    ["萬", 1e4],
    ["亿", 1e8],
    ["億", 1e8],
]);
const HAN_NUMERAL = /[零〇一二两兩三四五六七八九十百千万萬亿億]+/g;
const MYRIAD = 1e4;
const ROMAN_DIGITS = new Map([
    ["I", 1],
    ["V", 5],
    ["X", 10],
    ["L", 50],
    ["C", 100],
]);
/** Includes the French ordinal, as in "XIXe siècle". */
const ROMAN_NUMERAL = /\b[IVXLC]{2,}(?=e?\b)/g;

/** Returns the values of the Han and Roman numerals in `text`. */
export function listSpelledValues(text: string): string[] {
    const hanValues = (text.match(HAN_NUMERAL) ?? []).map(parseHanNumeral);
    const romanValues = (text.match(ROMAN_NUMERAL) ?? []).map(parseRomanNumeral);
    return [...hanValues, ...romanValues].map(String);
}

/** Reads both the positional form, "二〇二五", and the form with units, "二千零二十五". */
function parseHanNumeral(numeral: string): number {
    let total = 0;
    let group = 0;
    let digits = 0;
    for (const character of numeral.replaceAll("〇", "零").replace(/[两兩]/g, "二")) {
        const unit = HAN_UNITS.get(character);
        if (unit === undefined) {
            digits = digits * 10 + HAN_DIGITS.indexOf(character);
            continue;
        }
        if (unit < MYRIAD) {
            group += (digits || 1) * unit;
        } else {
            total += (group + digits) * unit;
            group = 0;
        }
        digits = 0;
    }
    return total + group + digits;
}

function parseRomanNumeral(numeral: string): number {
    const values = [...numeral].map((character) => ROMAN_DIGITS.get(character) ?? 0);
    return values.reduce((total, value, index) => total + (value < (values[index + 1] ?? 0) ? -value : value), 0);
}
