def log_win(account, contact, **fields):
    fields = {"text": "Brand refresh", "wonOn": "2027-01-08", **fields}
    return account.save("wins", contactId=contact["id"], **fields)


def set_referrer(account, contact, referrer):
    return account.edit("contacts", id=contact["id"], referredByContactId=referrer["id"])


def get_referrer_id(account, contact):
    return account.get_record("contacts", contact["id"])["referredByContactId"]


def merge_contacts(account, source, target):
    body = {"targetContactId": target["id"]}
    account.client.post(f"/contacts/{source['id']}/merge", json=body).raise_for_status()
