from collections import defaultdict
from datetime import timedelta
from uuid import uuid4

from fastapi.testclient import TestClient

from warmlist.core.clock import format_instant, get_current_time


def format_days_ago(day_count):
    return format_instant(get_current_time() - timedelta(days=day_count))


def build_edit(collection, **fields):
    """Return an edit of the record `fields["id"]`, or of a new record."""
    record = {"id": str(uuid4()), "updatedAt": format_days_ago(0), **fields}
    return {"editId": str(uuid4()), "collection": collection, "record": record}


class Account:
    """A signed-in device. Records and their fields are in the API's camelCase."""

    def __init__(self, app, user, token):
        self.client = TestClient(app, headers={"Authorization": f"Bearer {token}"})
        self.id = user.id
        self.email = user.email
        self.token = token

    def push(self, *edits):
        response = self.client.post("/sync", json={"edits": edits})
        assert response.status_code == 200, response.text
        return response.json()["results"]

    def edit(self, collection, **fields):
        """Push one edit and return its result."""
        return self.push(build_edit(collection, **fields))[0]

    def save(self, collection, **fields):
        """Push one edit that must apply, and return the record."""
        result = self.edit(collection, **fields)
        assert result["status"] == "applied", result
        return result["record"]

    def delete(self, collection, record_id):
        return self.save(collection, id=record_id, deletedAt=format_days_ago(0))

    def create_contact(self, name="Maya Okafor", **fields):
        return self.save("contacts", name=name, **fields)

    def log_touch(self, contact_id, days_ago=0, **fields):
        fields = {"at": format_days_ago(days_ago), "channel": "call", **fields}
        return self.save("touches", contactId=contact_id, **fields)

    def pull(self, cursor=None):
        """Pull every page after `cursor`. Return the records by collection, and the new cursor."""
        changes = defaultdict(list)
        while True:
            response = self.client.get("/sync", params={"since": cursor} if cursor else {})
            assert response.status_code == 200, response.text
            page = response.json()
            for collection, records in page["changes"].items():
                changes[collection] += records
            cursor = page["cursor"]
            if not page["hasMore"]:
                return changes, cursor

    def list_records(self, collection):
        """Return the live records that a new device would receive."""
        return [record for record in self.pull()[0][collection] if record["deletedAt"] is None]

    def get_record(self, collection, record_id):
        return next(record for record in self.pull()[0][collection] if record["id"] == record_id)

    def open_today(self):
        response = self.client.get("/shortlists/today")
        assert response.status_code == 200, response.text
        return response.json()
