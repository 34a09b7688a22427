"""The text encodings of imported files, by their WHATWG labels."""

from contextlib import suppress
from enum import StrEnum

import chardetng_py


class TextEncoding(StrEnum):
    """The encodings that the user can choose in place of the detected one."""

    UTF_8 = "utf-8"
    WESTERN = "windows-1252"
    MACINTOSH = "macintosh"
    CENTRAL_EUROPEAN = "windows-1250"
    CYRILLIC = "windows-1251"
    GREEK = "windows-1253"
    TURKISH = "windows-1254"
    HEBREW = "windows-1255"
    ARABIC = "windows-1256"
    BALTIC = "windows-1257"
    VIETNAMESE = "windows-1258"
    THAI = "windows-874"
    JAPANESE = "shift_jis"
    KOREAN = "euc-kr"
    SIMPLIFIED_CHINESE = "gb18030"
    TRADITIONAL_CHINESE = "big5"


# Files with these labels are written in Windows' supersets, which Python names differently.
_CODEC_NAMES = {
    "windows-874": "cp874",
    "shift_jis": "cp932",
    "euc-kr": "cp949",
    "big5": "cp950",
    "gb2312": "gb18030",
    "iso-8859-1": "cp1252",
}


def detect_encoding(content: bytes, region: str) -> str:
    # Valid UTF-8 is the detector's answer too, but it scores every other encoding first.
    with suppress(UnicodeDecodeError):
        if not content.decode().isascii():
            return TextEncoding.UTF_8.value
    name: str = chardetng_py.detect(content, allow_utf8=True, tld=region.lower().encode())
    return name.lower()


def get_codec_name(encoding: str) -> str:
    return _CODEC_NAMES.get(encoding.lower(), encoding)
