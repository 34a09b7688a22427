import subprocess


def find_in_dump(database_url, values):
    """Return those of `values` that occur anywhere in the database's rows, in any letter case."""
    command = ["pg_dump", "--data-only", database_url]
    dump = subprocess.run(command, check=True, capture_output=True, text=True).stdout.lower()
    return [value for value in values if value.lower() in dump]
