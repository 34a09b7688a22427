import pytest

from benchmarks.network_archive import generate_archive
from tests.support.imports import complete_import
from warmlist.core.clock import get_current_time


@pytest.mark.parametrize("seed", [1, 2, 3])
def test_suggestions_are_the_real_relationships(account, seed):
    archive = generate_archive(seed, get_current_time())

    complete_import(account, "network", **archive.body)

    suggestions = account.client.get("/imports/tier-suggestions").json()["suggestions"]
    suggested_names = [suggestion["name"] for suggestion in suggestions]
    assert len(set(suggested_names[:30]) & archive.relationship_names) >= 27
    # One press accepts them all, so the rest of the list must not fill up with noise.
    assert len(suggested_names) <= 40
