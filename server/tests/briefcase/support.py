from uuid import uuid4

MEGABYTE = 1024 * 1024


def upload_file(client, content=b"%PDF-1.7", filename="Deck.pdf", mime="application/pdf", **fields):
    data = {"id": str(uuid4()), **fields}
    return client.post("/briefcase", data=data, files={"file": (filename, content, mime)})


def list_stored_paths(settings):
    return [path for path in settings.storage_directory.rglob("*") if path.is_file()]
