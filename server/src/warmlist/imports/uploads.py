"""Reads an uploaded .vcf or .xlsx file into the input that the import job stores."""

from fastapi import UploadFile

from warmlist.core.errors import PayloadTooLargeError
from warmlist.core.streamed_schemas import pack_text
from warmlist.imports.errors import ImportInputError
from warmlist.imports.input_schemas import (
    MAX_FILE_NAME_LENGTH,
    FileKind,
    FilePreviewUpload,
    FileUpload,
    ImportPreview,
    StoredImportRequest,
)
from warmlist.imports.parsing.vcard_lines import compact_vcard_file
from warmlist.imports.parsing.workbook import read_sheet
from warmlist.imports.preview import build_table_preview, build_vcard_preview
from warmlist.imports.rows import MAX_IMPORT_BYTE_COUNT

MAX_VCARD_LINE_COUNT = 2_500_000


def preview_upload(kind: FileKind, upload: FilePreviewUpload, phone_region: str) -> ImportPreview:
    require_size_within_limit(upload.file)
    if kind == "addressbook":
        chunks = list(compact_vcard_file(_read_vcards(upload)))
        return build_vcard_preview(chunks, phone_region, upload.encoding)
    sheet = read_sheet(upload.file.file, upload.sheet_name)
    preview = build_table_preview(kind, sheet.rows)
    return preview.model_copy(update={"sheet_name": sheet.name, "sheet_names": sheet.sheet_names})


def read_upload(kind: FileKind, upload: FileUpload) -> StoredImportRequest:
    require_size_within_limit(upload.file)
    request = StoredImportRequest(
        tier=upload.tier,
        file_name=upload.file_name or (upload.file.filename or "")[:MAX_FILE_NAME_LENGTH] or None,
        column_mapping=upload.column_mapping.root if upload.column_mapping else None,
        date_order=upload.date_order,
        encoding=upload.encoding,
    )
    if kind == "addressbook":
        chunks = compact_vcard_file(_read_vcards(upload))
        request.vcard_parts = pack_text(chunk.decode(errors="surrogateescape") for chunk in chunks)
    else:
        request.rows = read_sheet(upload.file.file, upload.sheet_name).rows
    return request


def _read_vcards(upload: FilePreviewUpload) -> bytes:
    content = upload.file.file.read()
    if max(content.count(b"\n"), content.count(b"\r")) > MAX_VCARD_LINE_COUNT:
        message = f"file must have at most {MAX_VCARD_LINE_COUNT} lines"
        raise ImportInputError("too_many_rows", message, MAX_VCARD_LINE_COUNT)
    return content


def require_size_within_limit(file: UploadFile) -> None:
    if (file.size or 0) > MAX_IMPORT_BYTE_COUNT:
        raise PayloadTooLargeError(
            f"file must be at most {MAX_IMPORT_BYTE_COUNT} bytes, got {file.size}",
            details={"maxBytes": MAX_IMPORT_BYTE_COUNT},
        )
