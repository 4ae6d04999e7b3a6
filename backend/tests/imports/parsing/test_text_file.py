import pytest

from gateline.core.errors import ServiceError
from gateline.imports import limits
from tests.imports.ticket_files import read_tickets, write_text_file

TEXT = "code,name,type\nA1,Chloé Öberg,Floor\nB2,Luz Peña,Lounge\n"
TICKETS = [("A1", "Chloé Öberg", "Floor", None), ("B2", "Luz Peña", "Lounge", None)]

VARIANTS = {
    "semicolons": TEXT.replace(",", ";"),
    "tabs": TEXT.replace(",", "\t"),
    "pipes": TEXT.replace(",", "|"),
    "spaces around delimiters": TEXT.replace(",", " , "),
    "delimiter declaration": "sep=;\n" + TEXT.replace(",", ";"),
    "trailing delimiters": TEXT.replace("\n", ",\n"),
    "CRLF": TEXT.replace("\n", "\r\n"),
    "CR": TEXT.replace("\n", "\r"),
    "no final line end": TEXT.rstrip(),
    "empty rows": TEXT.replace("\n", "\n,,\n  \n"),
    "totals row": "code,name,type,price\nA1,Chloé Öberg,Floor,5\nB2,Luz Peña,Lounge,9\n,,,14\n",
    "title rows": '"Autumn" gala; guests\n\n' + TEXT,
    "export details": "Code,GALA27\nExported,today\n" + TEXT,
    "repeated header": TEXT.replace("B2", "code,name,type\nB2"),
    "repeated byte order mark": TEXT.replace("B2", '\ufeff"code",name,type\nB2'),
    "totals label in the code column": TEXT + "Total,2,\n",
    "invisible characters in a code": TEXT.replace("B2", "\u202aB2\u200b"),
    "upper-case header": TEXT.replace("code,name,type", "CODE,NAME,TYPE"),
    "decomposed accents": TEXT.replace("é", "e\u0301"),
    "no-break spaces": TEXT.replace(" ", "\xa0"),
    "control characters in a name": TEXT.replace("Luz Peña", '"\x1b[31mLuz\nPeña\x00"'),
}


@pytest.mark.parametrize("text", VARIANTS.values(), ids=VARIANTS.keys())
def test_variant_reads_like_clean_file(read_text, text):
    assert read_text(text) == TICKETS


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
def test_decodes_encoding(tmp_path, encoding):
    assert read_tickets(write_text_file(tmp_path, TEXT, encoding)) == TICKETS


@pytest.mark.parametrize(
    ("name", "encoding"), [("蛋淡惊黎" * 4, "utf-8"), ("ÉÀÇ ßÞÿ «œ»", "cp1252")]
)
def test_decodes_text_that_does_not_resemble_prose(tmp_path, name, encoding):
    path = write_text_file(tmp_path, f"Été\ncode,name\n{'Qm4k+Tr8/' * 20},{name}\n", encoding)

    assert read_tickets(path)[0][1] == name


def test_reads_row_that_omits_trailing_values(read_text):
    assert read_text("code,type,name\nA1,Floor\n") == [("A1", None, "Floor", None)]


def test_refuses_unquoted_delimiter_in_value(read_text):
    with pytest.raises(ServiceError, match="Row 2 has more values than the header"):
        read_text("code,name,type\nA1,Reyes, Luz,Floor\n")


def test_refuses_unclosed_quotation_mark(read_text):
    with pytest.raises(ServiceError, match="Row 3 has an unmatched quotation mark"):
        read_text('code,name\nA1,Luz\nB2,"Edda\nC3,Nils\n')


@pytest.mark.parametrize("text", ["", "\n\n", "code,name\n"])
def test_refuses_file_without_tickets(read_text, text):
    with pytest.raises(ServiceError, match=r"is empty|no tickets"):
        read_text(text)


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (b"%PDF-1.7", "a PDF document"),
        (b"\xd0\xcf\x11\xe0\xa1\xb1", "an XLS workbook"),
        (b"{\\rtf1", "an RTF document"),
        (b"<html><table>", "an HTML or XML document"),
        (b"PK\x03\x04truncated", "damaged or is not an XLSX workbook"),
        (b"\x89PNG\x81\x8d\x90", "not readable text"),
    ],
)
def test_refuses_other_format_by_name(tmp_path, content, expected_message):
    path = tmp_path / "tickets.csv"
    path.write_bytes(content)

    with pytest.raises(ServiceError, match=expected_message):
        read_tickets(path)


def test_refuses_oversized_file(tmp_path):
    path = tmp_path / "tickets.csv"
    with path.open("wb") as file:
        file.truncate(limits.MAX_UPLOAD_BYTES + 1)

    with pytest.raises(ServiceError, match="larger than 200 MB"):
        read_tickets(path)


def test_refuses_too_many_rows_before_validating_them(read_text):
    with pytest.raises(ServiceError, match="more than 1,000,000 rows"):
        read_text("code\n" + "A\n" * (limits.MAX_ROW_COUNT + 1))


def test_row_limit_excludes_header_and_empty_rows(read_text, monkeypatch):
    monkeypatch.setattr(limits, "MAX_ROW_COUNT", 2)

    assert read_text(TEXT + "\n\n") == TICKETS
