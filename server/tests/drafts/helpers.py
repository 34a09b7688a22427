from uuid import uuid4


def request_draft(account, contact_id, **fields):
    body = {"id": str(uuid4()), "contactId": contact_id, "channel": "email", **fields}
    return account.client.post("/drafts", json=body)


def create_draft(account, contact_id, **fields):
    response = request_draft(account, contact_id, **fields)
    assert response.status_code == 200, response.text
    return response.json()


def regenerate_draft(account, draft, **fields):
    return request_draft(account, draft["contactId"], parentDraftId=draft["id"], **fields)


def refresh_draft(account, draft):
    return regenerate_draft(account, draft, isRefresh=True).json()


def add_follow_up(account, contact_id, text, **fields):
    return account.save("followUps", contactId=contact_id, text=text, **fields)["id"]


def count_used_drafts(account):
    return account.client.get("/billing/usage").json()["drafts"]["used"]
