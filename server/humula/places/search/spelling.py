"""Reduces the many ways of writing a name to one. Names and queries go through the same steps."""

import re
import unicodedata

from humula.core.digits import normalize_digits

STREET_WORDS = frozenset({"شارع", "طريق", "ممر", "street", "st", "road", "rd", "avenue"})
DISTRICT_WORDS = frozenset({"حي", "district", "dist", "neighborhood", "neighbourhood"})
_ARTICLES = frozenset(
    {"ال", "al", "el", "ad", "adh", "an", "ar", "as", "ash", "at", "ath", "az", "the"}
)
_IGNORED_WORDS = STREET_WORDS | DISTRICT_WORDS | _ARTICLES | {"رقم", "no"}

_SYNONYMS = {"ابن": "بن", "ابي": "ابو", "ibn": "bin", "abi": "abu", "center": "centre"}

# Decomposition has already removed the hamza from أ, إ, آ, ؤ and ئ.
_LETTER_VARIANTS = str.maketrans("ٱةىیکظ", "اهييكض", "ءـ'’‘`ʿʾ")
_INVISIBLE_CATEGORIES = ("Mn", "Cf")
_WORD = re.compile(r"[0-9]+|[^\W0-9_]+")
_ARABIC_LETTER = re.compile("[ا-ي]")

_COMPOUND_RULES = (
    (re.compile(r"\bعبد\s+"), "عبد"),
    (re.compile(r"\babd[\s-]*(?:[aeiou]l|[aeiou]r(?=[\s-]*r))[\s-]*"), "abdul"),
)
_ATTACHED_ARTICLE = re.compile(r"^ال(?=.)|^(?:[ae]l|a([dnrstz])(?=\1))(?=..)")
_LATIN_VARIANTS = str.maketrans("eyowq", "iiuuk")
_HARD_G = re.compile("g(?!h)")
_REPEATED_LATIN_LETTER = re.compile(r"([a-z])\1+")
_SILENT_FINAL_H = re.compile(r"(?<=.[ai])h$")

_ROMANIZATION = str.maketrans(
    dict(zip("ابتجحدرزسصضطعفقكلمنهوي", "abtjhdrzssdtafkklmnhui", strict=True))
    | {"ث": "th", "خ": "kh", "ذ": "dh", "ش": "sh", "غ": "gh"}
)
# Capitals stand for the sounds that take two Latin letters.
_DIGRAPH_SOUNDS = {"kh": "X", "gh": "G", "sh": "S", "ch": "S", "th": "d", "dh": "d", "ph": "f"}
_DIGRAPH = re.compile("|".join(_DIGRAPH_SOUNDS))
_SIMILAR_SOUNDS = str.maketrans("cpvz", "kbfd", "aiu")


def has_arabic_letters(text: str) -> bool:
    return _ARABIC_LETTER.search(text) is not None


def split_raw_words(text: str) -> list[str]:
    """Split `text` into lower-case words without marks, punctuation or letter variants."""
    decomposed = unicodedata.normalize("NFKD", normalize_digits(text)).casefold()
    visible = "".join(
        character
        for character in decomposed
        if unicodedata.category(character) not in _INVISIBLE_CATEGORIES
    ).translate(_LETTER_VARIANTS)
    for pattern, replacement in _COMPOUND_RULES:
        visible = pattern.sub(replacement, visible)
    return _WORD.findall(visible)


def extract_letters(text: str) -> str:
    """Return every letter and digit of a name, so that an error in `Al` or `Street` is one edit."""
    return "".join(split_raw_words(text))


def split_words(text: str) -> list[str]:
    """Return the words that identify a name: `Al-Olayya St.` gives `["ulaia"]`."""
    words = split_raw_words(text)
    significant_words = [word for word in words if word not in _IGNORED_WORDS]
    return [_normalize_word(word) for word in significant_words or words]


def romanize_word(word: str) -> str:
    """Write a normalized Arabic word in Latin letters. A Latin word is unchanged."""
    return (word[:-1] + "a" if word.endswith("ه") else word).translate(_ROMANIZATION)


def extract_consonants(words: list[str]) -> str:
    """Return what both scripts share of a name: `Al Aqeeq`, `Akik` and `العقيق` give `kk`."""
    sounds = (_DIGRAPH.sub(_replace_digraph, romanize_word(word)) for word in words)
    return "".join(sounds).translate(_SIMILAR_SOUNDS)


def _replace_digraph(match: re.Match[str]) -> str:
    return _DIGRAPH_SOUNDS[match.group()]


def _normalize_word(word: str) -> str:
    stem = _ATTACHED_ARTICLE.sub("", _SYNONYMS.get(word, word)).translate(_LATIN_VARIANTS)
    return _SILENT_FINAL_H.sub("", _REPEATED_LATIN_LETTER.sub(r"\1", _HARD_G.sub("k", stem)))
