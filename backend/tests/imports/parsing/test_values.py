import pytest

from gateline.core.errors import ServiceError


@pytest.mark.parametrize(
    ("cell", "expected_code"),
    [
        ("'-x7", "-x7"),
        ("'000781", "000781"),
        ("'12.500", "12.500"),
        ('="000781"', "000781"),
        ("'tis", "'tis"),
        ("7E21", "7E21"),
        ("TOTAL-1", "TOTAL-1"),
        ("1000200030004000", "1000200030004000"),
        ("x" * 256, "x" * 256),
    ],
)
def test_keeps_code_as_text(read_text, cell, expected_code):
    assert read_text(f"code\n{cell}\n")[0][0] == expected_code


@pytest.mark.parametrize("code", ["7.3004E+23", "7,3004E+23", "730040050116600000000000"])
def test_refuses_rounded_codes(read_text, code):
    with pytest.raises(
        ServiceError, match=r"Row 2 .* spreadsheet rounded .* Export the list again"
    ):
        read_text(f"Barcode #;Type\n{code};Door\n{code};Door\n")


@pytest.mark.parametrize("code", ["781.0", "7,300,400", "7.300.400", "7\xa0300", "#N/A"])
def test_refuses_reformatted_code(read_text, code):
    with pytest.raises(ServiceError, match=r"Row 2 .* spreadsheet reformatted"):
        read_text(f"Code;Type\n{code};Door\n")


def test_refuses_duplicate_code_and_names_both_rows(read_text):
    with pytest.raises(ServiceError, match='Rows 2 and 5 share the code "G-7"'):
        read_text("code,name\nG-7,Edda\nG-8,Nils\n\nG-7,Piet\n")


@pytest.mark.parametrize(
    ("row", "expected_message"),
    [
        (",Total", "has no ticket code"),
        ("-,Edda", "has no ticket code"),
        ("x" * 257 + ",Edda", "has a code longer than 256"),
        ("A\x001,Edda", "has a line break or another control character"),
        ("A1," + "n" * 1000, "has a holder name longer than"),
    ],
)
def test_refuses_invalid_row_by_number(read_text, row, expected_message):
    with pytest.raises(ServiceError, match=f"Row 3 {expected_message}"):
        read_text(f"code,name\nB2,Nils\n{row}\n")


@pytest.mark.parametrize("cell", ["=1+1", "'=1+1"])
def test_keeps_formula_like_name_as_text(read_text, cell):
    assert read_text(f"code,name\nA1,{cell}\n")[0][1] == "=1+1"


def test_refuses_every_unknown_status_by_name(read_text):
    with pytest.raises(ServiceError, match=r'"pending", "waitlist"\. Row 3 .* --valid-status'):
        read_text("code,status\nA1,paid\nB2,Pending\nC3,waitlist\n")


@pytest.mark.parametrize(
    ("header", "cell"),
    [
        ("Order Status", "Refunded"),
        ("Payment Status", "Refunded"),
        ("Void status", "Voided"),
        ("Refunded", "Yes"),
    ],
)
def test_void_in_any_status_column_voids_ticket(read_text, header, cell):
    assert read_text(f"Barcode,Attendee Status,{header}\nA1,Attending,{cell}\n")[0][3] == "void"


def test_explicit_status_column_excludes_other_status_columns(read_text):
    tickets = read_text("code,Status,Order status\nA1,valid,shipped\n", status_column="Status")

    assert tickets[0][3] == "valid"


def test_refuses_unpaid_ticket(read_text):
    with pytest.raises(ServiceError, match='Unknown status: "unpaid"'):
        read_text("Secret,Paid\nA1,Yes\nB2,No\n")


def test_refuses_unknown_blocked_value(read_text):
    with pytest.raises(ServiceError, match='Unknown status: "ja"'):
        read_text("Secret,Blocked\nA1,Ja\n")


def test_applies_explicit_status_words(read_text):
    tickets = read_text(
        "code,status\nA1,Pending\nB2,waitlist\nC3,expired\n",
        valid_statuses=["pending", "Expired"],
        void_statuses=["WAITLIST"],
    )

    assert [ticket[3] for ticket in tickets] == ["valid", "void", "valid"]


def test_refuses_word_mapped_to_both_statuses(read_text):
    with pytest.raises(ServiceError, match='"pending" cannot mean both'):
        read_text("code\nA1\n", valid_statuses=["pending"], void_statuses=["Pending"])
