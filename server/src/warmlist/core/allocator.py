import ctypes
import platform

# The parameters of glibc's `mallopt`.
M_TRIM_THRESHOLD = -1
M_MMAP_THRESHOLD = -3

MAX_HEAP_BLOCK_BYTE_COUNT = 2 * 1024 * 1024


def limit_retained_memory() -> None:
    """Have glibc return each large block to the system when it is freed.

    By default it raises both thresholds after a large block, and each thread then keeps up to
    64 MB of the uploads that it has handled.
    """
    if platform.libc_ver()[0] == "glibc":
        libc = ctypes.CDLL(None)
        libc.mallopt(M_MMAP_THRESHOLD, MAX_HEAP_BLOCK_BYTE_COUNT)
        libc.mallopt(M_TRIM_THRESHOLD, 2 * MAX_HEAP_BLOCK_BYTE_COUNT)
