"""The chart's colours, fonts and text styles. No meaning rests on colour alone."""

from functools import cache
from pathlib import Path
from xml.sax.saxutils import escape

from reportlab.lib.colors import HexColor
from reportlab.lib.enums import TA_RIGHT
from reportlab.lib.pagesizes import A4, landscape
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase import pdfmetrics
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.platypus import Paragraph

PAGE_WIDTH, PAGE_HEIGHT = landscape(A4)
MARGIN = 28
CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN

VIOLET = HexColor("#52409A")
PALE_VIOLET = HexColor("#F1EDFB")
INK = HexColor("#211C2B")
MUTED_INK = HexColor("#575163")
RULE = HexColor("#9A94A6")
SHADE = HexColor("#DAD8DE")
RED = HexColor("#A3201F")
PALE_RED = HexColor("#FCE9E6")

REGULAR_FONT = "Chart"
BOLD_FONT = "Chart-Bold"
MISSING_GLYPH_MARK = "[?]"

BODY = ParagraphStyle("body", fontName=REGULAR_FONT, fontSize=8, leading=10.5, textColor=INK)
MUTED = ParagraphStyle("muted", BODY, fontSize=7.5, textColor=MUTED_INK)
MUTED_RIGHT = ParagraphStyle("muted-right", MUTED, alignment=TA_RIGHT)
STRONG = ParagraphStyle("strong", BODY, fontName=BOLD_FONT)
ORDER_TITLE = ParagraphStyle("order-title", BODY, fontSize=9.5, leading=12)
ALLERGIES = ParagraphStyle("allergies", ORDER_TITLE, fontName=BOLD_FONT)
PATIENT_NAME = ParagraphStyle("patient-name", STRONG, fontSize=15, leading=18)
CHART_TITLE = ParagraphStyle("chart-title", PATIENT_NAME, textColor=VIOLET, alignment=TA_RIGHT)
SECTION_TITLE = ParagraphStyle(
    "section-title", STRONG, fontSize=11, leading=14, textColor=VIOLET, spaceBefore=12, spaceAfter=5
)


@cache
def register_fonts(regular_path: Path, bold_path: Path) -> None:
    pdfmetrics.registerFont(TTFont(REGULAR_FONT, regular_path))
    pdfmetrics.registerFont(TTFont(BOLD_FONT, bold_path))
    pdfmetrics.registerFontFamily(REGULAR_FONT, normal=REGULAR_FONT, bold=BOLD_FONT)


def has_glyph(character: str) -> bool:
    fonts = map(pdfmetrics.getFont, (REGULAR_FONT, BOLD_FONT))
    return all(ord(character) in font.face.charToGlyph for font in fonts)


def mark_missing_glyphs(text: str) -> str:
    """Replace each character that the registered fonts lack, and that would print as nothing."""
    return "".join(
        character if character.isspace() or has_glyph(character) else MISSING_GLYPH_MARK
        for character in text
    )


def escape_text(text: str) -> str:
    """Make `text` safe inside a Paragraph, which reads markup, and keep its lines apart."""
    lines = (line for line in text.splitlines() if line.strip())
    return escape(mark_missing_glyphs(" · ".join(lines)))


def build_paragraph(text: str, style: ParagraphStyle = BODY) -> Paragraph:
    return Paragraph(escape_text(text), style)
