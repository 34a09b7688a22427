import json
from pathlib import Path

CASE_DIRECTORY = Path(__file__).parents[3] / "test/fixtures/rule-cases"


def load_rule_cases(name):
    """Load cases that the app's tests also run."""
    return json.loads((CASE_DIRECTORY / f"{name}.json").read_bytes())
