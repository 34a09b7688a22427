from tests.support.jobs import run_queued_tasks

NETWORK_HEADER = "First Name,Last Name,URL,Email Address,Company,Position,Connected On"


def build_rows(*lines):
    return [line.split(",") for line in lines]


def build_network_rows(row_count):
    lines = (
        f"Ann,Lee{index},https://www.linkedin.com/in/ann{index},,Firm {index},Owner,14 Mar 2024"
        for index in range(row_count)
    )
    return build_rows(NETWORK_HEADER, *lines)


def build_vcard(*lines, version="3.0"):
    return "\r\n".join(["BEGIN:VCARD", f"VERSION:{version}", *lines, "END:VCARD", ""])


def start_import(account, kind, **body):
    response = account.client.post(f"/imports/{kind}", json={"tier": "other", **body})
    assert response.status_code == 202, response.text
    return response.json()["id"]


def get_summary(account, import_id):
    return account.client.get(f"/imports/{import_id}").json()


def complete_import(account, kind, **body):
    """Start an import, run its job, and return its summary."""
    import_id = start_import(account, kind, **body)
    run_queued_tasks(account.client.app.state.context)
    return get_summary(account, import_id)


def upload_file(account, path, content, **fields):
    return account.client.post(path, files={"file": ("contacts", content)}, data=fields)


def import_file(account, kind, content, **fields):
    """Upload a .vcf or an .xlsx, run its job, and return its summary."""
    response = upload_file(account, f"/imports/{kind}/file", content, **fields)
    assert response.status_code == 202, response.text
    run_queued_tasks(account.client.app.state.context)
    return get_summary(account, response.json()["id"])


def import_vcards(account, text, **fields):
    return import_file(account, "addressbook", text.encode(), **fields)


def import_crm(account, *lines, **body):
    return complete_import(account, "crm_csv", rows=build_rows(*lines), **body)


def import_network(account, *lines, **body):
    return complete_import(account, "network", rows=build_rows(NETWORK_HEADER, *lines), **body)


def list_contacts(account):
    return sorted(account.list_records("contacts"), key=lambda contact: contact["name"])


def get_only_contact(account):
    (contact,) = account.list_records("contacts")
    return contact


def list_changed_collections(account, cursor):
    """Return the collections with changes after `cursor`, except the import's own status."""
    changes, _ = account.pull(cursor)
    return [name for name, records in changes.items() if records and name != "sourceConnections"]


def request_import_action(account, import_id, action):
    return account.client.post(f"/imports/{import_id}/{action}")


def complete_import_action(account, summary, action):
    """Request `undo`, `use-anyway` or `restore-deleted`, run its job, and return the summary."""
    response = request_import_action(account, summary["id"], action)
    assert response.status_code == 200, response.text
    run_queued_tasks(account.client.app.state.context)
    return get_summary(account, summary["id"])
