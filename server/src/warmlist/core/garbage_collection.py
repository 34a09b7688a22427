import gc

ALLOCATIONS_PER_COLLECTION = 50_000


def tune_garbage_collector() -> None:
    """Collect rarely, and skip the objects loaded so far. Call it once start-up is complete.

    With the default threshold, collections take a quarter of a large import's CPU time.
    """
    gc.freeze()
    gc.set_threshold(ALLOCATIONS_PER_COLLECTION)
