import asyncio
from io import BytesIO

from fastapi import UploadFile

from warmlist.briefcase.models import BriefcaseFile
from warmlist.briefcase.service import MAX_FILE_BYTES
from warmlist.contacts.models import Contact
from warmlist.core.context import AppContext
from warmlist.services import Services
from warmlist.sync.writes import WriteContext


def build_pdf(title: str) -> bytes:
    """Return a one-page PDF that shows `title`, which must be ASCII without parentheses."""
    text = f"BT /F1 28 Tf 72 720 Td ({title}) Tj ET"
    objects = [
        "<< /Type /Catalog /Pages 2 0 R >>",
        "<< /Type /Pages /Kids [3 0 R] /Count 1 >>",
        "<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R"
        " /Resources << /Font << /F1 5 0 R >> >> >>",
        f"<< /Length {len(text)} >>\nstream\n{text}\nendstream",
        "<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>",
    ]
    body = "%PDF-1.4\n"
    cross_references = f"xref\n0 {len(objects) + 1}\n0000000000 65535 f \n"
    for number, content in enumerate(objects, start=1):
        cross_references += f"{len(body):010d} 00000 n \n"
        body += f"{number} 0 obj\n{content}\nendobj\n"
    trailer = (
        f"trailer\n<< /Size {len(objects) + 1} /Root 1 0 R >>\nstartxref\n{len(body)}\n%%EOF\n"
    )
    return (body + cross_references + trailer).encode("ascii")


DEMO_FILES = [
    ("Studio deck.pdf", "application/pdf", build_pdf("Bennett Studio")),
    ("Rebrand case study.pdf", "application/pdf", build_pdf("Rebrand case study")),
    ("Rate card.csv", "text/csv", b"Service,Day rate\nWorkshop,1400\nBrand strategy,1100\n"),
    ("Proposal template.txt", "text/plain", b"Goal\n\nApproach\n\nTimeline\n\nPrice\n"),
]


def add_demo_briefcase(
    context: AppContext[Services], write: WriteContext, _contacts: dict[str, Contact]
) -> None:
    user_id = write.user.id
    for name, mime, content in DEMO_FILES:
        source = UploadFile(BytesIO(content))
        stored = asyncio.run(context.storage.save_file(user_id, source, MAX_FILE_BYTES))
        write.save_row(
            BriefcaseFile(
                user_id=user_id,
                name=name,
                mime=mime,
                size_bytes=stored.size_bytes,
                storage_path=stored.key,
            )
        )
