type Formatter = (value: number) => string;

/** Word repeats letters and numerals without bound; past this value the label is written in digits. */
const MAX_SPELLED_VALUE = 3999;

const LATIN_LETTERS = "abcdefghijklmnopqrstuvwxyz";
const RUSSIAN_LETTERS = "абвгдежзиклмнопрстуфхцчшщыэюя";
const HAN_DIGITS = "〇一二三四五六七八九";
const ROMAN_NUMERALS = Object.entries({
    m: 1000,
    cm: 900,
    d: 500,
    cd: 400,
    c: 100,
    xc: 90,
    l: 50,
    xl: 40,
    x: 10,
    ix: 9,
    v: 5,
    iv: 4,
    i: 1,
});
const CARDINAL_WORDS = (
    "zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen " +
    "eighteen nineteen"
).split(" ");
const TENS_WORDS = "twenty thirty forty fifty sixty seventy eighty ninety".split(" ");
const IRREGULAR_ORDINAL_WORDS: Record<string, string> = {
    one: "first",
    two: "second",
    three: "third",
    five: "fifth",
    eight: "eighth",
    nine: "ninth",
    twelve: "twelfth",
};
const ORDINAL_SUFFIXES: Record<string, string> = { one: "st", two: "nd", few: "rd", other: "th" };

/** After the last letter come "aa", "bb" and so on. */
function createAlphabetic(letters: string): Formatter {
    return (value) => letters[(value - 1) % letters.length].repeat(Math.ceil(value / letters.length));
}

/** After the last symbol come digits. */
function createFinite(symbols: string): Formatter {
    return (value) => symbols[value - 1] ?? String(value);
}

function createPositional(digits: string): Formatter {
    return (value) => String(value).replace(/\d/g, (digit) => digits[Number(digit)]);
}

/** Writes each digit with its unit, as in 一百零五; `omitsOne` matches a 一 that the language leaves out. */
function createCounting(digits: string, units: string, omitsOne?: RegExp): Formatter {
    return (value) => {
        const numeral = [...String(value)]
            .map((digit, index, all) =>
                digit === "0" ? "0" : digits[Number(digit)] + (units[all.length - index - 2] ?? ""),
            )
            .join("")
            .replace(/0+$/, "")
            .replace(/0+/, digits[0].trim());
        return omitsOne ? numeral.replace(omitsOne, "") : numeral;
    };
}

function createUppercase(format: Formatter): Formatter {
    return (value) => format(value).toUpperCase();
}

function formatRoman(value: number): string {
    const numeral = ROMAN_NUMERALS.find(([, numeralValue]) => numeralValue <= value);
    return numeral ? numeral[0] + formatRoman(value - numeral[1]) : "";
}

function formatCardinalWord(value: number): string {
    if (value >= 100) {
        return String(value);
    }
    const tens = TENS_WORDS[Math.floor(value / 10) - 2];
    const word = CARDINAL_WORDS[value] ?? (value % 10 === 0 ? tens : `${tens}-${CARDINAL_WORDS[value % 10]}`);
    return word[0].toUpperCase() + word.slice(1);
}

function formatOrdinalWord(value: number): string {
    const word = formatCardinalWord(value)
        .toLowerCase()
        .replace(/[a-z]+$/, (last) => IRREGULAR_ORDINAL_WORDS[last] ?? `${last.replace(/y$/, "ie")}th`);
    return word[0].toUpperCase() + word.slice(1);
}

const ordinalRules = new Intl.PluralRules("en", { type: "ordinal" });
const formatChineseCounting = createCounting("零一二三四五六七八九", "十百千", /^一(?=十)/);

/** The formatters by their `w:numFmt` name. */
const FORMATTERS: Record<string, Formatter> = {
    none: () => "",
    decimalZero: (value) => String(value).padStart(2, "0"),
    lowerLetter: createAlphabetic(LATIN_LETTERS),
    upperLetter: createUppercase(createAlphabetic(LATIN_LETTERS)),
    lowerRoman: formatRoman,
    upperRoman: createUppercase(formatRoman),
    ordinal: (value) => value + ORDINAL_SUFFIXES[ordinalRules.select(value)],
    cardinalText: formatCardinalWord,
    ordinalText: formatOrdinalWord,
    numberInDash: (value) => `- ${value} -`,
    russianLower: createAlphabetic(RUSSIAN_LETTERS),
    russianUpper: createUppercase(createAlphabetic(RUSSIAN_LETTERS)),
    hebrew1: (value) => formatHebrew(value),
    hebrew2: createAlphabetic("אבגדהוזחטיכלמנסעפצקרשת"),
    arabicAlpha: createAlphabetic("أبتثجحخدذرزسشصضطظعغفقكلمنهوي"),
    arabicAbjad: createAlphabetic("أبجدهوزحطيكلمنسعفصقرشتثخذضظغ"),
    hindiNumbers: createPositional("०१२३४५६७८९"),
    thaiNumbers: createPositional("๐๑๒๓๔๕๖๗๘๙"),
    thaiLetters: createAlphabetic("กขคงจฉชซฌญฎฏฐฑฒณดตถทธนบปผฝพฟภมยรลวศษสหฬอฮ"),
    decimalFullWidth: createPositional("０１２３４５６７８９"),
    decimalEnclosedCircle: createFinite("①②③④⑤⑥⑦⑧⑨⑩⑪⑫⑬⑭⑮⑯⑰⑱⑲⑳"),
    decimalEnclosedCircleChinese: createFinite("①②③④⑤⑥⑦⑧⑨⑩"),
    decimalEnclosedParen: (value) => `(${value})`,
    decimalEnclosedFullstop: (value) => `${value}.`,
    chineseCounting: formatChineseCounting,
    chineseCountingThousand: formatChineseCounting,
    taiwaneseCounting: formatChineseCounting,
    taiwaneseCountingThousand: formatChineseCounting,
    japaneseCounting: createCounting(" 一二三四五六七八九", "十百千", /一(?=[十百千])/g),
    chineseLegalSimplified: createCounting("零壹贰叁肆伍陆柒捌玖", "拾佰仟"),
    ideographLegalTraditional: createCounting("零壹貳參肆伍陸柒捌玖", "拾佰仟"),
    ideographDigital: createPositional(HAN_DIGITS),
    ideographTraditional: createFinite("甲乙丙丁戊己庚辛壬癸"),
    ideographZodiac: createFinite("子丑寅卯辰巳午未申酉戌亥"),
    aiueo: createFinite("ｱｲｳｴｵｶｷｸｹｺｻｼｽｾｿﾀﾁﾂﾃﾄﾅﾆﾇﾈﾉﾊﾋﾌﾍﾎﾏﾐﾑﾒﾓﾔﾕﾖﾗﾘﾙﾚﾛﾜｦﾝ"),
    aiueoFullWidth: createFinite(
        "アイウエオカキクケコサシスセソタチツテトナニヌネノハヒフヘホマミムメモヤユヨラリルレロワヲン",
    ),
    irohaFullWidth: createFinite(
        "イロハニホヘトチリヌルヲワカヨタレソツネナラムウヰノオクヤマケフコエテアサキユメミシヱヒモセス",
    ),
    ganada: createFinite("가나다라마바사아자차카타파하"),
    chosung: createFinite("ㄱㄴㄷㄹㅁㅂㅅㅇㅈㅊㅋㅌㅍㅎ"),
    koreanCounting: createCounting(" 일이삼사오육칠팔구", "십백천", /일(?=[십백천])/g),
};

function formatHebrew(value: number): string {
    if (value >= 100) {
        return String(value);
    }
    const numeral = (" יכלמנסעפצ"[Math.floor(value / 10)] + " אבגדהוזחט"[value % 10]).trim();
    return numeral.replace("יה", "טו").replace("יו", "טז");
}

/** Writes `value` in the Word number format `format`; a format that is not listed gives decimal digits. */
export function formatNumber(value: number, format: string): string {
    const isInRange = value >= 1 && value <= MAX_SPELLED_VALUE;
    return Object.hasOwn(FORMATTERS, format) && (isInRange || format === "none")
        ? FORMATTERS[format](value)
        : String(value);
}
