import { execFileSync, spawn } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { findProgram } from '../../../server/testing/local_programs.js';

const here = (relative) => fileURLToPath(new URL(relative, import.meta.url));
const SOURCES = here('../../../app/modules/socks_proxy/android/src/main/java/expo/modules/socksproxy');
const JARS = ['/usr/share/java/okhttp.jar', '/usr/share/java/okio.jar'];
const HEADER = 'header.';
const STORE_PASSWORD = 'test-only';

export const missingTools = () => [
    ...['javac', 'keytool', 'openssl', 'microsocks'].filter((tool) => !findProgram(tool)),
    ...JARS.filter((jar) => !existsSync(jar)),
];

function compile(folder) {
    const sources = readdirSync(SOURCES)
        .filter((name) => name.endsWith('.java'))
        .map((name) => path.join(SOURCES, name));
    execFileSync('javac', ['-cp', JARS.join(':'), '-d', folder, ...sources, here('Driver.java')]);
}

function trustOnly(certificateFile, folder) {
    const store = path.join(folder, 'trusted.p12');
    const options = ['-file', certificateFile, '-keystore', store, '-storepass', STORE_PASSWORD];
    execFileSync('keytool', ['-importcert', '-noprompt', ...options], { stdio: 'pipe' });
    return [`-Djavax.net.ssl.trustStore=${store}`, `-Djavax.net.ssl.trustStorePassword=${STORE_PASSWORD}`];
}

function settle({ resolve, reject }, fields) {
    if (fields.has('code')) {
        return reject(Object.assign(new Error(fields.get('message')), { code: fields.get('code') }));
    }
    const headers = [...fields]
        .filter(([name]) => name.startsWith(HEADER))
        .map(([name, value]) => [name.slice(HEADER.length), value]);
    resolve({
        status: Number(fields.get('status')),
        headers: Object.fromEntries(headers),
        body: fields.get('body'),
    });
}

/** Compiles the module's Java and runs it on the JVM, behind the same `request` as the native module. */
export function startJvmModule({ folder, trustedCertificateFile, systemProperties }) {
    compile(folder);
    const options = [...trustOnly(trustedCertificateFile, folder), ...systemProperties];
    const java = spawn('java', [...options, '-cp', [...JARS, folder].join(':'), 'Driver'], {
        stdio: ['pipe', 'pipe', 'inherit'],
    });

    const calls = [];
    createInterface({ input: java.stdout }).on('line', (line) => {
        const fields = new URLSearchParams(line);
        settle(calls[fields.get('id')], fields);
    });
    java.on('exit', () => calls.forEach(({ reject }) => reject(new Error('The JVM has ended'))));

    return {
        request: ({ headers, body, ...rest }) =>
            new Promise((resolve, reject) => {
                const fields = new URLSearchParams({ id: calls.length, ...rest });
                calls.push({ resolve, reject });
                if (body !== null) fields.set('body', body);
                for (const [name, value] of Object.entries(headers)) fields.set(HEADER + name, value);
                java.stdin.write(`${fields}\n`);
            }),
        stop: () => java.stdin.end(),
    };
}
