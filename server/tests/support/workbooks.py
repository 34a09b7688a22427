import io
from datetime import date
from xml.sax.saxutils import escape
from zipfile import ZIP_DEFLATED, ZipFile

RELATIONSHIPS = "http://schemas.openxmlformats.org/officeDocument/2006/relationships"
# Style 1 is Excel's built-in short date.
STYLES = '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>'


def build_cell(reference, value):
    if isinstance(value, str):
        return f'<c r="{reference}" t="inlineStr"><is><t>{escape(value)}</t></is></c>'
    if isinstance(value, date):
        return f'<c r="{reference}" s="1"><v>{(value - date(1899, 12, 30)).days}</v></c>'
    return f'<c r="{reference}"><v>{value}</v></c>'


def build_sheet(rows_by_number):
    rows = (
        f'<row r="{number}">'
        + "".join(build_cell(f"{chr(65 + i)}{number}", value) for i, value in enumerate(row))
        + "</row>"
        for number, row in rows_by_number.items()
    )
    return f"<worksheet><sheetData>{''.join(rows)}</sheetData></worksheet>"


def build_relationships(targets_by_id, relationship_type):
    entries = (
        f'<Relationship Id="{name}" Type="{RELATIONSHIPS}/{relationship_type}" Target="{path}"/>'
        for name, path in targets_by_id.items()
    )
    return f"<Relationships>{''.join(entries)}</Relationships>"


def build_workbook(**sheets):
    """Return an .xlsx file. A sheet is a list of rows, or a dict of rows by row number."""
    output = io.BytesIO()
    paths = {name: f"worksheets/{name}.xml" for name in sheets}
    entries = "".join(f'<sheet name="{name}" sheetId="1" r:id="{name}"/>' for name in sheets)
    workbook = f'<workbook xmlns:r="{RELATIONSHIPS}"><sheets>{entries}</sheets></workbook>'
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        root = build_relationships({"root": "xl/workbook.xml"}, "officeDocument")
        archive.writestr("_rels/.rels", root)
        archive.writestr("xl/workbook.xml", workbook)
        archive.writestr("xl/styles.xml", STYLES)
        archive.writestr("xl/_rels/workbook.xml.rels", build_relationships(paths, "worksheet"))
        for name, rows in sheets.items():
            rows_by_number = rows if isinstance(rows, dict) else dict(enumerate(rows, start=1))
            archive.writestr(f"xl/{paths[name]}", build_sheet(rows_by_number))
    return output.getvalue()
