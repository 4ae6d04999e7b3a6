import pytest

from gateline.core.errors import ServiceError

UNRECOGNIZED_LIST = "Nr.;Vorname;Nachname;Kategorie;Zustand\nK1;Edda;Holm;Parkett;paid\n"


def test_refuses_bare_id_and_lists_columns(read_text):
    with pytest.raises(ServiceError, match=r'"ID", "Tier", "Full Name"\. .* --code-column'):
        read_text("Guests\nID,Tier,Full Name\n71c2,Floor,Edda Holm\n")


def test_lists_unrecognized_columns_split_at_their_delimiter(read_text):
    with pytest.raises(ServiceError, match=r'Columns found: "Nr\.", "Vorname", "Nachname"'):
        read_text(UNRECOGNIZED_LIST)


def test_reads_explicit_columns(read_text):
    tickets = read_text(
        UNRECOGNIZED_LIST,
        code_column="nr",
        name_columns=["Vorname", "Nachname"],
        type_column="Kategorie",
        status_column="Zustand",
    )

    assert tickets == [("K1", "Edda Holm", "Parkett", "valid")]


def test_refuses_missing_explicit_column(read_text):
    with pytest.raises(ServiceError, match='There is no column "State"'):
        read_text("code,status\nA1,void\n", status_column="State")


def test_prefers_barcode_to_generic_code_column(read_text):
    assert read_text("Code,Barcode\nDISCOUNT10,A1\n")[0][0] == "A1"


@pytest.mark.parametrize("names", ["First name,Last name", "Name,Surname", "First name,Name"])
def test_joins_name_parts(read_text, names):
    assert read_text(f"Code,{names}\nA1,Edda,Holm\n")[0][1] == "Edda Holm"


def test_refuses_repeated_column_name(read_text):
    with pytest.raises(ServiceError, match='Several columns are named "Code"'):
        read_text("Code,code\nA1,B2\n")
