import { once } from "node:events";
import { connect, createServer, type AddressInfo, type Socket } from "node:net";

const DEFAULT_POSTGRES_PORT = 5432;

export interface DatabaseProxy {
    /** The connection URL that leads through the proxy. */
    url: string;
    /** Destroys every connection and refuses new ones until `restore`. */
    cut: () => void;
    restore: () => void;
    close: () => void;
}

/** Starts a loopback TCP proxy in front of the test database, through which an outage can be simulated. */
export async function startDatabaseProxy(databaseUrl: string): Promise<DatabaseProxy> {
    const target = new URL(databaseUrl);
    const sockets = new Set<Socket>();
    let isCut = false;

    function forward(source: Socket, destination: Socket) {
        sockets.add(source);
        source.on("error", () => destination.destroy());
        source.on("close", () => {
            sockets.delete(source);
            destination.destroy();
        });
        source.setNoDelay().pipe(destination);
    }

    const server = createServer((client) => {
        if (isCut) {
            client.resetAndDestroy();
            return;
        }
        const upstream = connect(Number(target.port || DEFAULT_POSTGRES_PORT), target.hostname);
        forward(client, upstream);
        forward(upstream, client);
    });
    await once(server.listen(0, "127.0.0.1"), "listening");

    function cut() {
        isCut = true;
        sockets.forEach((socket) => socket.destroy());
    }

    return {
        url: Object.assign(new URL(target), { host: `127.0.0.1:${(server.address() as AddressInfo).port}` }).href,
        cut,
        restore: () => (isCut = false),
        close: () => {
            cut();
            server.close();
        },
    };
}
