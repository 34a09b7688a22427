from concurrent.futures import ThreadPoolExecutor
from datetime import date, timedelta
from threading import Barrier

from warmlist.billing.plan_changes import change_plan
from warmlist.contacts.models import Contact
from warmlist.sync.writes import begin_write

FIRST_CONNECTION_DATE = date(2020, 1, 1)


def get_usage(account):
    response = account.client.get("/billing/usage")
    assert response.status_code == 200, response.text
    return response.json()


def get_plan(account):
    return get_usage(account)["plan"]


def set_plan(context, account, plan):
    with context.open_session() as session:
        change_plan(begin_write(session, account.id), plan)


def insert_contacts(context, account, contact_count, *, is_over_plan_limit=False, **fields):
    """Insert contacts, each connected a day after the previous one, and return their ids."""
    with context.open_session() as session:
        write = begin_write(session, account.id)
        contacts = [
            Contact(
                user_id=account.id,
                next_due_at=write.today,
                is_over_plan_limit=is_over_plan_limit,
                **{
                    "name": f"{'Over limit' if is_over_plan_limit else 'Active'} {index}",
                    "connected_on": FIRST_CONNECTION_DATE + timedelta(days=index),
                    **fields,
                },
            )
            for index in range(contact_count)
        ]
        for contact in contacts:
            write.save_row(contact)
    return [str(contact.id) for contact in contacts]


def run_concurrently(action, call_count):
    """Start all calls of `action` together, and return their results."""
    barrier = Barrier(call_count)

    def run_action(_index):
        barrier.wait()
        return action()

    with ThreadPoolExecutor(call_count) as executor:
        return list(executor.map(run_action, range(call_count)))


def submit_token(account, token):
    return account.client.post("/billing/receipts", json={"store": "play", "receipt": token})


def set_resubscription(play_api, expired_user_id):
    identifiers = {"obfuscatedExternalAccountId": str(expired_user_id)}
    context = {"expiredExternalAccountIdentifiers": identifiers}
    play_api.set_subscription("new", None, outOfAppPurchaseContext=context)
