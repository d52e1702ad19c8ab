import expo.modules.socksproxy.ProxyFailure;
import expo.modules.socksproxy.ProxyRequest;
import java.io.BufferedReader;
import java.io.InputStreamReader;
import java.net.URLDecoder;
import java.net.URLEncoder;
import java.nio.charset.StandardCharsets;
import java.util.HashMap;
import java.util.Map;

/** Stands where the Expo wrapper does: one form-encoded request a line in, one outcome a line out. */
public final class Driver {
    private static final String HEADER = "header.";

    public static void main(String[] arguments) throws Exception {
        BufferedReader input = new BufferedReader(new InputStreamReader(System.in, StandardCharsets.UTF_8));
        for (String line = input.readLine(); line != null; line = input.readLine()) send(line);
        System.exit(0);
    }

    private static void send(String line) {
        Map<String, String> fields = new HashMap<>();
        Map<String, String> headers = new HashMap<>();
        for (String pair : line.split("&")) {
            String[] parts = pair.split("=", 2);
            String value = URLDecoder.decode(parts[1], StandardCharsets.UTF_8);
            if (parts[0].startsWith(HEADER)) headers.put(parts[0].substring(HEADER.length()), value);
            else fields.put(parts[0], value);
        }
        String id = "id=" + fields.get("id");
        new ProxyRequest(fields.get("url"), fields.get("method"), headers, fields.get("body")).send(
                fields.get("proxyHost"),
                Integer.parseInt(fields.get("proxyPort")),
                Integer.parseInt(fields.get("timeoutMs")),
                new ProxyRequest.Listener() {
                    @Override
                    public void onReply(int status, Map<String, String> headers, String body) {
                        StringBuilder reply = new StringBuilder(id + "&status=" + status + field("body", body));
                        headers.forEach((name, value) -> reply.append(field(HEADER + name, value)));
                        System.out.println(reply);
                    }

                    @Override
                    public void onFailure(ProxyFailure failure) {
                        System.out.println(id + field("code", failure.code()) + field("message", failure.message));
                    }
                });
    }

    private static String field(String name, String value) {
        return "&" + name + "=" + URLEncoder.encode(value, StandardCharsets.UTF_8);
    }
}
