import { serverIn } from '../../src/domain/addresses';

test.each([
  ['goals.example.com', 'https://goals.example.com'],
  ['  Goals.Example.COM/ ', 'https://goals.example.com'],
  ['goals. example. com.', 'https://goals.example.com'],
  ['HTTPS://goals.example.com:443/sign-in?from=mail', 'https://goals.example.com'],
  ['ｇｏａｌｓ．example．com:8443', 'https://goals.example.com:8443'],
  ['цели.example', 'https://цели.example'],
  ['localhost:3000', 'http://localhost:3000'],
  ['[::1]:3000', 'http://[::1]:3000'],
  ['http://goals.example.com', 'http://goals.example.com'],
  ['localhost:3000@goals.example.com', null],
  ['ftp://goals.example.com', null],
  ['htps:/goals.example.com', null],
  ['https//goals.example.com', null],
  ['', null],
])('%j names the server %s', (typed, url) => expect(serverIn(typed)).toBe(url));
