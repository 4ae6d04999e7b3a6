"""The SQL of the reports. Each statement reads an event's rows once."""

IS_ADMISSION = "scan.device_result IN ('VALID', 'BYPASS_ADMITTED')"

COUNT_TICKETS_BY_TYPE = """
    SELECT ticket_type.id, name, colour,
           coalesce(ticket_count, 0) AS ticket_count,
           coalesce(used_ticket_count, 0) AS used_ticket_count,
           coalesce(admitted_void_ticket_count, 0) AS admitted_void_ticket_count
    FROM ticket_type
    LEFT JOIN (
        SELECT ticket_type_id,
               count(*) FILTER (WHERE status = 'valid') AS ticket_count,
               count(first_scan_at) FILTER (WHERE status = 'valid') AS used_ticket_count,
               count(first_scan_at) FILTER (WHERE status = 'void') AS admitted_void_ticket_count
        FROM ticket
        WHERE event_id = %(event_id)s
        GROUP BY ticket_type_id
    ) AS counts ON ticket_type_id = ticket_type.id
    WHERE event_id = %(event_id)s
    ORDER BY created_at, ticket_type.id
"""

# drained_count is the part of the device's last reported backlog that has arrived since.
COUNT_SCANS_BY_GATE_AND_DEVICE = f"""
    SELECT scan.gate_id, scan.device_id,
           count(*) FILTER (WHERE {IS_ADMISSION}) AS admission_count,
           count(*) FILTER (WHERE conflict) AS conflict_count,
           count(*) FILTER (WHERE device_result = 'BYPASS_ADMITTED') AS bypass_count,
           count(*) FILTER (WHERE NOT {IS_ADMISSION}) AS refusal_count,
           count(*) FILTER (
               WHERE scanned_at <= last_heartbeat_at AND received_at > last_heartbeat_at
           ) AS drained_count
    FROM scan
    JOIN device ON device.id = scan.device_id
    WHERE scan.event_id = %(event_id)s
    GROUP BY scan.gate_id, scan.device_id
"""

COUNT_ARRIVALS = f"""
    SELECT date_bin(%(interval)s, scanned_at, 'epoch') AS starts_at, count(*) AS admission_count
    FROM scan
    WHERE event_id = %(event_id)s AND {IS_ADMISSION}
    GROUP BY 1
    ORDER BY 1
"""

# The suffix is the last 6 characters and at most half of the code, as in the app.
SELECT_RECENT_SCANS = """
    SELECT scanned_at, bypass_reason, bypass_note, holder_name, first_scan_at,
           right(raw_code, least(6, length(raw_code) / 2)) AS code_suffix,
           ticket_type.name AS ticket_type_name,
           device.label AS device_label,
           first_device.label AS first_scan_device_label
    FROM (
        SELECT * FROM scan
        WHERE event_id = %(event_id)s AND result = %(result)s AND conflict = %(conflict)s
        ORDER BY scanned_at DESC
        LIMIT %(limit)s
    ) AS scan
    JOIN device ON device.id = scan.device_id
    LEFT JOIN ticket ON ticket.id = scan.ticket_id
    LEFT JOIN ticket_type ON ticket_type.id = ticket.ticket_type_id
    LEFT JOIN device AS first_device ON first_device.id = ticket.first_scan_device_id
    ORDER BY scanned_at DESC, scan.id
"""

EXPORT_SCANS = f"""
    SELECT scan.id::text AS scan_id, scanned_at, received_at, result, device_result,
           ({IS_ADMISSION})::text AS admitted, conflict::text, raw_code AS code, holder_name,
           ticket_type.name AS ticket_type, ticket.status AS ticket_status,
           coalesce(gate.name, scan.gate_id) AS gate, device.label AS device,
           bypass_reason, bypass_note
    FROM scan
    JOIN device ON device.id = scan.device_id
    LEFT JOIN gate ON gate.id = scan.gate_id AND gate.event_id = scan.event_id
    LEFT JOIN ticket ON ticket.id = scan.ticket_id
    LEFT JOIN ticket_type ON ticket_type.id = ticket.ticket_type_id
    WHERE scan.event_id = %(event_id)s
    ORDER BY scanned_at, scan.id
"""

EXPORT_ATTENDANCE = """
    SELECT code, holder_name, ticket_type.name AS ticket_type, status,
           CASE
               WHEN status = 'void' AND first_scan_at IS NULL THEN 'void'
               WHEN status = 'void' THEN 'void_admitted'
               WHEN first_scan_at IS NULL THEN 'not_checked_in'
               ELSE 'checked_in'
           END AS attendance,
           first_scan_at, device.label AS first_scan_device
    FROM ticket
    JOIN ticket_type ON ticket_type.id = ticket.ticket_type_id
    LEFT JOIN device ON device.id = ticket.first_scan_device_id
    WHERE ticket.event_id = %(event_id)s
    ORDER BY code
"""
