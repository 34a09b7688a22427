"""Bodies with long arrays, which are never held as objects all at once."""

import io
import json
import zlib
from collections.abc import Callable, Iterable, Iterator, Mapping
from dataclasses import dataclass
from typing import Any, ClassVar, Self

from pydantic import TypeAdapter, ValidationError

from warmlist.core.errors import ApiError, PayloadTooLargeError
from warmlist.core.json_stream import JsonReader, count_separators
from warmlist.core.packed_lists import PackedList
from warmlist.core.schemas import ApiSchema, build_validation_error

MAX_KEY_COUNT = 100
# Both apply to each item of a streamed array and to each other field.
MAX_VALUE_LENGTH = 1_000_000
MAX_SEPARATOR_COUNT = 100_000
CHUNK_BYTES = 64 * 1024


@dataclass(frozen=True)
class StreamedArray:
    item_adapter: TypeAdapter[Any]
    # Raises an `ApiError` for too many items. It is called with each count in turn.
    require_count: Callable[[int], None]
    # Validation returns an item as it is, so an access need not repeat it.
    is_plain_json: bool = False


# For `pack_text`. No client sends it, so its count has no limit.
STREAMED_TEXT = StreamedArray(TypeAdapter(str), lambda _count: None, is_plain_json=True)


def pack_text(parts: Iterable[str]) -> PackedList[str]:
    """Hold a long text as an array, which is stored and read without copies of the whole."""
    packed_parts = PackedList[str]()
    for part in parts:
        packed_parts.append_json(
            json.dumps(part, ensure_ascii=False).encode(errors="surrogatepass")
        )
    return packed_parts


class StreamedSchema(ApiSchema):
    """Each field in `streamed_arrays` is a `Sequence` that is read into a `PackedList`."""

    streamed_arrays: ClassVar[Mapping[str, StreamedArray]] = {}

    @classmethod
    def read_request(cls, chunks: Iterable[bytes]) -> Self:
        """Validate a client's JSON, and stop at the first value that is invalid or too large."""
        try:
            return cls._read(chunks, is_trusted=False)
        except ValidationError as error:
            raise _build_body_error(error) from None

    @classmethod
    def decompress(cls, content: bytes) -> Self:
        """Read the result of `compress`."""
        decompressor = zlib.decompressobj()
        return cls._read(map(decompressor.decompress, _split(content)), is_trusted=True)

    def compress(self) -> bytes:
        """Return the fields as a JSON object, compressed with zlib."""
        compressor = zlib.compressobj(level=1)
        content = io.BytesIO()
        content.writelines(map(compressor.compress, self._serialize()))
        content.write(compressor.flush())
        return content.getvalue()

    @classmethod
    def _read(cls, chunks: Iterable[bytes], *, is_trusted: bool) -> Self:
        reader = JsonReader(chunks, None if is_trusted else MAX_VALUE_LENGTH)
        field_keys = {*cls.model_fields, *(field.alias for field in cls.model_fields.values())}
        values: dict[str, Any] = {}
        arrays: dict[str, PackedList[Any]] = {}
        for key_count, key in enumerate(reader.read_keys(), start=1):
            if key_count > MAX_KEY_COUNT:
                raise PayloadTooLargeError(f"body must have at most {MAX_KEY_COUNT} keys")
            if key in cls.streamed_arrays and reader.peek_character() == "[":
                values[key] = []
                arrays[key] = _read_array(reader, key, cls.streamed_arrays[key], is_trusted)
                continue
            value, text = reader.read_value()
            if not is_trusted:
                _require_few_values(text.encode(errors="surrogatepass"))
            if key in field_keys:
                values[key] = value
        return cls.model_validate(values).model_copy(update=arrays)

    def _serialize(self) -> Iterator[bytes]:
        arrays = {name: value for name, value in self if isinstance(value, PackedList)}
        values = self.model_dump(exclude=set(arrays), exclude_none=True)
        # The json module escapes unpaired surrogates, which Pydantic's serializer refuses.
        members = json.dumps(values, default=str)[1:-1].encode()
        yield from (b"{", members)
        for index, (name, items) in enumerate(arrays.items()):
            yield f'{"," if members or index else ""}"{name}":['.encode()
            yield from items.iterate_json(CHUNK_BYTES)
            yield b"]"
        yield b"}"


def _read_array(
    reader: JsonReader, key: str, array: StreamedArray, is_trusted: bool
) -> PackedList[Any]:
    validate_item = array.item_adapter.validator.validate_python
    items = PackedList[Any]() if array.is_plain_json else PackedList(validate_item)
    for index, (item, text) in enumerate(reader.read_items()):
        item_json = text.encode(errors="surrogatepass")
        if not is_trusted:
            array.require_count(index + 1)
            _require_few_values(item_json)
            try:
                validate_item(item)
            except ValidationError as error:
                raise _build_body_error(error, key, index) from None
        items.append_json(item_json)
    return items


def _require_few_values(content: bytes) -> None:
    if len(content) > MAX_SEPARATOR_COUNT and count_separators(content) > MAX_SEPARATOR_COUNT:
        raise PayloadTooLargeError(f"a value must nest at most {MAX_SEPARATOR_COUNT} values")


def _build_body_error(error: ValidationError, *path: str | int) -> ApiError:
    entries = error.errors(include_url=False, include_input=False)
    return build_validation_error(
        [{"loc": ("body", *path, *entry["loc"]), "msg": entry["msg"]} for entry in entries]
    )


def _split(content: bytes) -> Iterator[memoryview]:
    view = memoryview(content)
    return (view[index : index + CHUNK_BYTES] for index in range(0, len(view), CHUNK_BYTES))
