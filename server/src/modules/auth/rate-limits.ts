import { addMinutes } from "date-fns/addMinutes";
import ipaddr from "ipaddr.js";
import type { AppContext } from "../../context.js";
import { computeHash } from "../../hash.js";
import { enforceRateLimit, incrementCounter, type Counter } from "../limits/counters.js";

const WINDOW_MINUTES = 15;
/** One subscriber controls a whole /64, which is the first four groups of an IPv6 address. */
const IPV6_NETWORK_GROUP_COUNT = 4;

function getClientNetwork(ipAddress: string): string {
    if (!ipaddr.isValid(ipAddress)) {
        return ipAddress;
    }
    const address = ipaddr.process(ipAddress);
    return address instanceof ipaddr.IPv6
        ? address.parts.slice(0, IPV6_NETWORK_GROUP_COUNT).join()
        : address.toString();
}

function buildCounter(subject: string): Counter {
    return { key: `sign_in_codes:${computeHash(subject)}`, expiresAt: addMinutes(new Date(), WINDOW_MINUTES) };
}

/** Returns the key of the counter of codes sent to an address. */
export function getAddressCounterKey(email: string): string {
    return buildCounter(`email:${email}`).key;
}

/** Counts one code against the client's IP address and against the email address. */
export async function limitCodeRequests(context: AppContext, email: string, ipAddress: string): Promise<void> {
    const { signInCodesPerIp, signInCodesPerAddress } = context.config.limits;
    await enforceRateLimit(context, {
        ...buildCounter(`ip:${getClientNetwork(ipAddress)}`),
        limit: signInCodesPerIp,
        description: `sign-in codes per IP address in ${WINDOW_MINUTES} minutes`,
    });
    await enforceRateLimit(context, {
        ...buildCounter(`email:${email}`),
        limit: signInCodesPerAddress,
        description: `sign-in codes per email address in ${WINDOW_MINUTES} minutes`,
    });
}

/** Takes back the address's count of a code that could not be sent. */
export async function refundCodeRequest(context: AppContext, email: string): Promise<void> {
    await incrementCounter(context, buildCounter(`email:${email}`), -1);
}
