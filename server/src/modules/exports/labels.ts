/** The words that a PDF adds to a Result's own text. */
export interface Labels {
    locale: string;
    translation: string;
    summary: string;
    credit: string;
    keyPoints: string;
    original: string;
    notTranslated: string;
    notSummarized: string;
    checkOriginal: string;
    formatPage: (page: number | string) => string;
}

const ENGLISH: Labels = {
    locale: "en",
    translation: "Translation",
    summary: "Summary",
    credit: "Made by AI with Clearleaf",
    keyPoints: "Key points",
    original: "Original",
    notTranslated: "Not translated",
    notSummarized: "Not summarized",
    checkOriginal: "Check against the original",
    formatPage: (page) => `p. ${page}`,
};

const LABELS: Labels[] = [
    ENGLISH,
    {
        locale: "de",
        translation: "Übersetzung",
        summary: "Zusammenfassung",
        credit: "Von KI mit Clearleaf erstellt",
        keyPoints: "Kernpunkte",
        original: "Original",
        notTranslated: "Nicht übersetzt",
        notSummarized: "Nicht zusammengefasst",
        checkOriginal: "Mit dem Original vergleichen",
        formatPage: (page) => `S. ${page}`,
    },
    {
        locale: "es",
        translation: "Traducción",
        summary: "Resumen",
        credit: "Generado por IA con Clearleaf",
        keyPoints: "Puntos clave",
        original: "Original",
        notTranslated: "Sin traducir",
        notSummarized: "Sin resumir",
        checkOriginal: "Compara con el original",
        formatPage: (page) => `p. ${page}`,
    },
    {
        locale: "fr",
        translation: "Traduction",
        summary: "Résumé",
        credit: "Généré par IA avec Clearleaf",
        keyPoints: "Points clés",
        original: "Original",
        notTranslated: "Non traduit",
        notSummarized: "Non résumé",
        checkOriginal: "À comparer avec l’original",
        formatPage: (page) => `p. ${page}`,
    },
    {
        locale: "zh",
        translation: "译文",
        summary: "摘要",
        credit: "由 Clearleaf 的 AI 生成",
        keyPoints: "要点",
        original: "原文",
        notTranslated: "未翻译",
        notSummarized: "未纳入摘要",
        checkOriginal: "请对照原文核对",
        formatPage: (page) => `第 ${page} 页`,
    },
];

/** Returns the labels in the language of `locale`, or in English if there are none. */
export function getLabels(locale = ENGLISH.locale): Labels {
    const { language } = new Intl.Locale(locale);
    return LABELS.find((labels) => labels.locale === language) ?? ENGLISH;
}
