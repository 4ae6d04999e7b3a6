from tests.imports.ticket_files import read_tickets, write_text_file, write_workbook


def test_reads_plain_list_with_case_sensitive_text_codes(read_text):
    tickets = read_text(
        "code,name,type,status\n"
        "000781,Chloé Öberg,Floor,valid\n"
        "Qx7Lm,,Lounge,valid\n"
        'qx7lm,"Reyes, Luz",Floor,void\n'
    )

    assert tickets == [
        ("000781", "Chloé Öberg", "Floor", "valid"),
        ("Qx7Lm", None, "Lounge", "valid"),
        ("qx7lm", "Reyes, Luz", "Floor", "void"),
    ]


def test_reads_windows_spreadsheet_with_title_and_semicolons(tmp_path):
    text = (
        "Invitations, autumn gala;;\r\n;;\r\n"
        " TICKET CODE ;Holder Name;ticket type\r\n"
        "AG-01 ;Björn Strauß;Circle\r\n;;\r\n"
        "AG-02;João Conceição;Box\r\n"
    )

    assert read_tickets(write_text_file(tmp_path, text, "cp1252")) == [
        ("AG-01", "Björn Strauß", "Circle", None),
        ("AG-02", "João Conceição", "Box", None),
    ]


def test_reads_pretix_check_in_list(read_text):
    tickets = read_text(
        '"Order code","Attendee name","Product","Secret","Comment","Blocked"\r\n'
        '"Z9TT4","Edda Holm","Weekend","m2w8qk5tz7","Step-free\naccess",""\r\n'
        '"Z9TT4","Nils Holm","Weekend","\'=Ab3+x/9Qw==","",""\r\n'
        '"B3HH7","Piet Vos","Staff","d6r4yc9uh3","","Yes"\r\n'
    )

    assert tickets == [
        ("m2w8qk5tz7", "Edda Holm", "Weekend", "valid"),
        ("=Ab3+x/9Qw==", "Nils Holm", "Weekend", "valid"),
        ("d6r4yc9uh3", "Piet Vos", "Staff", "void"),
    ]


def test_reads_pretix_order_positions(read_text):
    tickets = read_text(
        "Order code,Status,Product,Attendee name,Ticket secret,Blocked\n"
        "Z9TT4,paid,Weekend,Edda Holm,m2w8,\n"
        "C5JJ2,canceled,Weekend,Lou Baas,t7e3,\n"
        "D8KK6,expired,Weekend,Kai Roos,v9n5,\n"
        "B3HH7,paid,Staff,Piet Vos,d6r4,Yes\n"
    )

    assert [ticket[3] for ticket in tickets] == ["valid", "void", "void", "void"]


def test_reads_eventbrite_attendee_report(read_text):
    tickets = read_text(
        "\ufeffOrder #,First Name,Last Name,Ticket Type,Attendee #,Barcode #,Attendee Status\r\n"
        "7300400501,Amal,Nasser,Advance,16600700801,730040050116600700801001,Checked In\r\n"
        "7300400502,Femi,Adeyemi,Door,16600700802,730040050216600700802001,Not Attending\r\n\r\n"
    )

    assert tickets == [
        ("730040050116600700801001", "Amal Nasser", "Advance", "valid"),
        ("730040050216600700802001", "Femi Adeyemi", "Door", "void"),
    ]


def test_reads_hi_events_attendee_workbook(tmp_path):
    rows = [
        ["ID", "First Name", "Last Name", "Status", "Product ID", "Product Name", "Public ID"],
        [11, "Haru", "佐藤", "ACTIVE", 4, "Regular", "A-5HD8N2C"],
        [12, "Inés", "Peña", "CANCELLED", 4, "Regular", "A-T6BV4YE"],
    ]

    assert read_tickets(write_workbook(tmp_path, Attendees=rows)) == [
        ("A-5HD8N2C", "Haru 佐藤", "Regular", "valid"),
        ("A-T6BV4YE", "Inés Peña", "Regular", "void"),
    ]
