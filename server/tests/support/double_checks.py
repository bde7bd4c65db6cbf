from uuid import uuid4


async def post_check_request(client, administration, checker, **fields):
    body = {
        "id": str(uuid4()),
        "administrationId": administration["id"],
        "checkerId": str(checker.id),
    }
    return await client.post("/double-checks", json=body | fields)


async def request_check(client, administration, checker, **fields):
    response = await post_check_request(client, administration, checker, **fields)
    return response.raise_for_status().json()


async def post_decision(client, check, decision="approved", **fields):
    body = {"decision": decision} | fields
    return await client.post(f"/double-checks/{check['id']}/decide", json=body)


async def post_withdrawal(client, check):
    return await client.post(f"/double-checks/{check['id']}/withdraw")


async def list_check_statuses(client, administration):
    response = await client.get(f"/administrations/{administration['id']}")
    return [check["status"] for check in response.json()["doubleChecks"]]
