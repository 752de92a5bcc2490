import { redactJobText } from '@/utils/privacy';

it.each([
	'fran+jobs@mail.example.co.uk',
	'fott @ example.org',
	'fott (at) example (dot) org',
	'simone dot achterberg at example dot org',
	'bassboat62 at gmail',
	'l g r u n five five at example dot com',
])('removes the e-mail address %j and keeps the amounts around it', (email) => {
	expect(redactJobText(`tune up 109 ${email} 2 filters`, null).text).toBe('tune up 109 [EMAIL] 2 filters');
});

it('removes a mailbox of job words after an introduction', () => {
	expect(redactJobText('her email is blue house at example dot com', null).text).toBe('her email is [EMAIL]');
});

it('removes the spoken form of a saved address with an unlisted domain ending', () => {
	const customer = { email: 'office@roofs.example' };
	expect(redactJobText('fan 90 office at roofs dot example', customer).text).toBe('fan 90 [EMAIL]');
});

it.each(['8 yds mulch @ 48', 'bird net at 45', 'saw it at homedepot.com for 129'])('keeps %j', (text) => {
	expect(redactJobText(text, null).text).toBe(text);
});
