from concurrent.futures import ThreadPoolExecutor


def test_more_requests_than_threads_and_connections_all_succeed(server, event, device_headers):
    path = f"/events/{event.id}/tickets"

    with ThreadPoolExecutor(90) as pool:
        responses = pool.map(lambda _: server.client.get(path, headers=device_headers), range(180))

    assert {response.status_code for response in responses} == {200}
