const stopServer = () => globalThis.devServer.close();

export default stopServer;
