import { isIP } from 'node:net';
import {
	convertIPv4BinaryToString,
	convertIPv4MappedIPv6ToIPv4,
	convertIPv6ToBinary,
	isIPv4MappedIPv6,
} from 'hono/utils/ipaddr';

/** Some proxies write `1.2.3.4:5678` or `[::1]:5678`. */
const withoutPort = (entry: string): string => entry.trim().replace(/^\[(.*)\](?::\d+)?$|^([\d.]+):\d+$/, '$1$2');

/** One IPv6 subscriber holds a whole /64, so that counts as one address. */
const networkOf = (address: string): string => {
	if (isIP(address) !== 6) return address;
	const bits = convertIPv6ToBinary(address.replace(/%.*/, ''));
	return isIPv4MappedIPv6(bits)
		? convertIPv4BinaryToString(convertIPv4MappedIPv6ToIPv4(bits))
		: `${(bits >> 64n).toString(16)}/64`;
};

/** Each proxy appends its peer to X-Forwarded-For, so only as many entries from the end as there are proxies are true. */
export const callerAddress = (peer: string, forwardedFor: string | undefined, trustedProxies: number): string => {
	const forwarded = trustedProxies > 0 ? withoutPort(forwardedFor?.split(',').at(-trustedProxies) ?? '') : '';
	return networkOf(isIP(forwarded) ? forwarded : peer);
};
