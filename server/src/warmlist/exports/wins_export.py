"""Writes a user's wins as a CSV file, one row for each."""

from typing import TextIO

from sqlalchemy import text
from sqlmodel import Session

from warmlist.core.users import User
from warmlist.exports.csv_format import create_csv_writer, escape_cells

_HEADERS = (
    *("Date", "Win", "Amount", "Currency"),
    *("Contact", "Company", "Referred By", "Warmlist ID"),
)

_SELECT_WINS = text("""
    SELECT won_on, text, amount, currency, contact_id, contacts.name, contacts.company,
           referrer.name AS referrer_name
    FROM wins JOIN contacts ON contacts.id = contact_id
    LEFT JOIN contacts AS referrer ON referrer.id = contacts.referred_by_contact_id
    WHERE wins.user_id = :user_id AND wins.deleted_at IS NULL
    ORDER BY won_on, wins.created_at, wins.id
""")


def write_wins_csv(output: TextIO, session: Session, user: User) -> None:
    """The wins of contacts over the plan limit are included."""
    writer = create_csv_writer(output, _HEADERS)
    for win in session.connection().execute(_SELECT_WINS, {"user_id": user.id}):
        texts = {
            "Win": win.text,
            "Contact": win.name,
            "Company": win.company,
            "Referred By": win.referrer_name,
        }
        writer.writerow(
            {
                **escape_cells(texts),
                "Date": win.won_on,
                "Amount": win.amount,
                "Currency": win.currency,
                "Warmlist ID": win.contact_id,
            }
        )
