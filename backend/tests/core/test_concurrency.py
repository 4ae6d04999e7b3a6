from concurrent.futures import ThreadPoolExecutor

import pytest


@pytest.mark.parametrize("route", ["/events/{}/tickets", "/organizer/events/{}/gates"])
def test_more_requests_than_threads_and_connections_all_succeed(
    server, event, device_headers, organizer_headers, route
):
    path = route.format(event.id)
    headers = organizer_headers if path.startswith("/organizer") else device_headers

    with ThreadPoolExecutor(90) as pool:
        responses = pool.map(lambda _: server.client.get(path, headers=headers), range(180))

    assert {response.status_code for response in responses} == {200}
