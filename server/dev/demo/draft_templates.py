from warmlist.draft_templates.models import DraftTemplate
from warmlist.sync.writes import WriteContext

# Name, subject and body.
DEMO_TEMPLATES = [
    (
        "Workshop invitation",
        "A seat for you, {first name}",
        "Hey {first name},\n\nI'm running a small brand workshop next month and thought of "
        "{company} straight away. Shall I save you a seat?\n\nCheers,\nJo",
    ),
    (
        "Ask for a testimonial",
        "A small favour",
        "Hey {first name},\n\nI loved working with the {company} team. Would you write two or "
        "three lines about it for my site?\n\nCheers,\nJo",
    ),
]


def add_demo_templates(write: WriteContext) -> None:
    for name, subject, body in DEMO_TEMPLATES:
        write.save_row(DraftTemplate(user_id=write.user.id, name=name, subject=subject, body=body))
