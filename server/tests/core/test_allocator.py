import platform
import subprocess
import sys

import pytest

MEASURE_RETAINED_MEGABYTES = """
import psutil
from warmlist.core.allocator import limit_retained_memory

limit_retained_memory()
start_byte_count = psutil.Process().memory_info().rss
for byte_count in (25_000_000, 20_000_000):
    b"x" * byte_count
print((psutil.Process().memory_info().rss - start_byte_count) // 1_000_000)
"""


@pytest.mark.skipif(platform.libc_ver()[0] != "glibc", reason="other allocators are left alone")
def test_large_block_is_returned_when_it_is_freed():
    output = subprocess.check_output([sys.executable, "-c", MEASURE_RETAINED_MEGABYTES])

    assert int(output) < 5
